export type Foreground = {
  /** Calls back each time the user comes back to the app. */
  onReturn(listener: () => void): () => void;
};
