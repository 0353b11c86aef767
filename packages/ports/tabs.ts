export type TabChannel<Message> = {
  /** Reaches the other tabs, never this one. */
  post(message: Message): void;
  close(): void;
};

/** Coordinates the running copies of the app: a browser's tabs, or the one on a phone. */
export type Tabs = {
  /** Runs the task once no other task of this name is running, in any tab. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  channel<Message>(
    name: string,
    onMessage: (message: Message) => void,
  ): TabChannel<Message>;
};
