/** Writes a file that may be larger than memory. */
type WriteInParts = (
  append: (bytes: Uint8Array<ArrayBuffer>) => void,
) => Promise<void>;

export type ExportedFile = {
  /** From `fileNameFor`. */
  name: string;
} & (
  | {
      mimeType: string;
      /** Text is written as UTF-8. */
      content: string | Uint8Array<ArrayBuffer> | WriteInParts;
    }
  | {
      /** Becomes a PDF, set by the system with its own fonts. */
      html: string;
    }
);

/** Hands a file to the user: the share sheet on a phone, a download in the browser. */
export type FileExporter = {
  offer(file: ExportedFile): Promise<void>;
};
