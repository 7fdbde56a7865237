export interface SharingServices {
  sharing: {
    /** Rejects when the clipboard refuses the text. */
    copyText(text: string): Promise<void>;
    /** Resolves when the user shares or cancels, and rejects when no share sheet can open. */
    shareText(text: string): Promise<void>;
  };
}
