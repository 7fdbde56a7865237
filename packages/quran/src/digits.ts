/** Converts Arabic-Indic (U+0660–0669) and Persian (U+06F0–06F9) digits to ASCII digits. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a non-negative integer in any supported script, ignoring spaces and direction marks. */
export function parseInteger(text: string): number | null {
  const digits = convertToAsciiDigits(text)
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
