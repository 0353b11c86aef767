export type ShortcutKeys = {
  /**
   * Reports keys pressed outside fields and dialogs, such as `n`, `arrowleft`
   * or `mod+enter`. The listener says whether it used the key.
   */
  listen(listener: (key: string) => boolean): () => void;
};
