import type { RecordingFormat } from "@minutewell/domain/attachment/attachmentSchema";

export type Recording = {
  /** The system pauses a recording, for a phone call for instance. */
  read(): { seconds: number; paused: boolean };
  /** The file is whole once this resolves. */
  stop(): Promise<void>;
};

export type PlayerStatus = {
  playing: boolean;
  seconds: number;
  /** Zero while it is unknown. */
  duration: number;
  failed: boolean;
};

export type Player = {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
  close(): void;
};

export type DeviceAudio = {
  format: RecordingFormat;
  /** Whether asking for the microphone again would be in vain. */
  isDenied(): Promise<boolean>;
  /** Records to a path of `DeviceFiles`. Null if the microphone is denied. */
  record(path: string, onCutOff: () => void): Promise<Recording | null>;
  /** Moves what a killed app had recorded to the path that it was meant for. */
  recover(): Promise<void>;
  openPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Player;
};
