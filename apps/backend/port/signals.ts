/** Short messages to every process, this one included. They may be lost. */
export type Signals = {
  /** Inside a transaction, the signal goes out on commit. */
  send(channel: string, payload: string): Promise<void>;
};

/** `onListening` runs on each connection; signals sent before it were missed. */
export type Listen = (
  channel: string,
  onSignal: (payload: string) => void,
  onListening?: () => void,
) => Promise<{ unlisten(): Promise<void> }>;
