export type NotificationPermission = "granted" | "denied" | "unasked";

/** A notice replaces another with the same key. */
export type Notice = { key: string; title: string; body: string };

/** The system's notifications. */
export type Notifier = {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Null where the app cannot open the place that grants the permission. */
  openSettings: (() => Promise<void>) | null;
  show(notice: Notice): Promise<void>;
  /** Shows notices while the app is closed. Null in a browser, which cannot. */
  scheduler: {
    schedule(notice: Notice, at: number): Promise<void>;
    cancel(key: string): Promise<void>;
  } | null;
  /** Removes all that is scheduled or on display. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: () => void): () => void;
};
