export type FileTransfer = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytes: number): void;
};

/** Attachments' bytes on this device, outside system backups. A path is `folder/name`. */
export type DeviceFiles = {
  /** The paths in a folder. */
  list(folder: string): Promise<string[]>;
  /** Null, here and below, if there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** An address that an image or a player can load, until the app is closed. */
  uriOf(path: string): Promise<string | null>;
  read(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Keeps the temporary file that a picker gave. */
  keep(path: string, uri: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** Posts the file as the request's body. Fails if the server refuses. */
  upload(path: string, transfer: FileTransfer): Promise<void>;
  /** Stores all of the reply, or nothing. */
  download(path: string, transfer: FileTransfer): Promise<void>;
};
