import {
  type Attachment,
  type RecordingFormat,
  recordingTypes,
} from "@minutewell/domain/attachment/attachmentSchema";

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
    const format = mimeType === recordingTypes.webm ? "webm" : "m4a";
    return recordingPath(storeName, { id, meetingId, format });
  }
  return `${storeName}/${id}.${kind === "photo" ? "jpg" : "bin"}`;
}

export function readPath(path: string): {
  id: string;
  recording: RecordingFile | null;
} {
  const [, id = "", meetingId = "", format] = path.split(/[/.]/);
  const isRecording = format === "m4a" || format === "webm";
  return { id, recording: isRecording ? { id, meetingId, format } : null };
}
