import {
  type Attachment,
  type RecordingFormat,
  recordingTypes,
} from "@minutewell/domain/attachment/attachmentSchema";

const formats = Object.keys(recordingTypes) as RecordingFormat[];

export type RecordingFile = {
  id: string;
  meetingId: string;
  format: RecordingFormat;
};

/** It names the meeting, so that a recording whose record was never stored can get one. */
export function recordingPath(
  storeName: string,
  { id, meetingId, format }: RecordingFile,
): string {
  return `${storeName}/${id}.${meetingId}.${format}`;
}

/** Where an attachment's bytes are, if this device has them. */
export function attachmentPath(
  storeName: string,
  attachment: Pick<Attachment, "id" | "kind" | "meetingId" | "mimeType">,
): string {
  const { id, kind, meetingId, mimeType } = attachment;
  if (kind === "audio") {
    const format =
      formats.find((each) => recordingTypes[each] === mimeType) ?? "m4a";
    return recordingPath(storeName, { id, meetingId, format });
  }
  return `${storeName}/${id}.${kind === "photo" ? "jpg" : "bin"}`;
}

export function readPath(path: string): {
  id: string;
  recording: RecordingFile | null;
} {
  const [, id = "", meetingId = "", extension] = path.split(/[/.]/);
  const format = formats.find((each) => each === extension);
  return { id, recording: format ? { id, meetingId, format } : null };
}
