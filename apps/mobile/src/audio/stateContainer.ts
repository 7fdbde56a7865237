/** The part of a store that playback and download logic need. */
export interface StateContainer<State> {
  getState: () => State;
  setState: (changes: Partial<State>) => void;
}
