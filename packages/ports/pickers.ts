export type PickedFile = {
  /** Null for a photo that was just taken. */
  name: string | null;
  mimeType: string | undefined;
  sizeBytes: number;
  uri: string;
};

type JpegOptions = { longestSide: number; quality: number };

/** The system's camera and choosers. Cancelling gives an empty list. */
export type Pickers = {
  takePhoto: (() => Promise<PickedFile[] | "denied">) | null;
  choosePhotos(): Promise<PickedFile[]>;
  chooseFiles(): Promise<PickedFile[]>;
  /** Photos that were picked while the system had closed the app. */
  recoverPhotos(): Promise<PickedFile[]>;
  /** An upright JPEG of the pixels alone, and so without location data. */
  compress(
    uri: string,
    options: JpegOptions,
  ): Promise<Pick<PickedFile, "sizeBytes" | "uri">>;
  /** Part of a picked file, which may be larger than memory. */
  readPart(
    uri: string,
    start: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Frees a temporary file, unless it was kept. */
  discard(uri: string): void;
};
