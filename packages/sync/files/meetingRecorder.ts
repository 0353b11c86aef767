import { addRecording } from "@minutewell/domain/attachment/attachmentCommands";
import { recordingTypes } from "@minutewell/domain/attachment/attachmentSchema";
import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import type { Recording } from "@minutewell/ports/audio";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Replica } from "../replica/replica";
import { type RecordingFile, recordingPath } from "./filePaths";

export type RunningRecording = Pick<Recording, "read">;

/** What the recorder has to say to the user. */
export type RecorderVoice = {
  nameRecording(number: number): string;
  tellRecordingSaved(): void;
  tellRecordingFailed(error: unknown): void;
};

/** Records one meeting at a time, until it is stopped or the meeting ends. */
export type MeetingRecorder = {
  running: StoreApi<RunningRecording | null>;
  /** False if the microphone is denied. */
  start(meetingId: string): Promise<boolean>;
  stop(): Promise<void>;
  /** Gives a recording's file its record. */
  save(file: RecordingFile, durationSeconds?: number): Promise<void>;
};

export function createMeetingRecorder(
  ports: Pick<DevicePorts, "audio" | "files" | "ids" | "tabs">,
  { storeName, replica }: { storeName: string; replica: Replica },
  voice: RecorderVoice,
): MeetingRecorder {
  const { audio, files, ids, tabs } = ports;
  const running = createStore<RunningRecording | null>(() => null);
  let session: { end(): void; over: Promise<void> } | null = null;

  const save: MeetingRecorder["save"] = async (file, durationSeconds) => {
    const sizeBytes = await files.sizeOf(recordingPath(storeName, file));
    if (!sizeBytes) throw new Error("Nothing was recorded");
    const fields = {
      id: file.id,
      meetingId: file.meetingId,
      mimeType: recordingTypes[file.format],
      sizeBytes,
      durationSeconds: durationSeconds ?? null,
    };
    await replica.edit((editor) =>
      addRecording(editor, fields, voice.nameRecording),
    );
  };

  function whenOver(meetingId: string, end: () => void): () => void {
    return replica.subscribe(async (subjects) => {
      if (!subjects.has(recordKey("meeting", meetingId))) return;
      const meeting = await findMeeting(replica.reader, meetingId);
      if (!meeting || meeting.status === "ended") end();
    });
  }

  async function start(meetingId: string): Promise<boolean> {
    if (session) return true;
    const file = { id: ids.next(), meetingId, format: audio.format };
    let end = (): void => {};
    const ended = new Promise<void>((resolve) => {
      end = resolve;
    });
    const path = recordingPath(storeName, file);
    const starting = audio.record(path, end).then((recording) => {
      running.setState(recording, true);
      return recording;
    });

    async function recordToEnd(): Promise<void> {
      const recording = await starting.catch(() => null);
      if (!recording) return;
      await ended;
      running.setState(null, true);
      const { seconds } = recording.read();
      await recording.stop();
      const meeting = await findMeeting(replica.reader, meetingId);
      if (!meeting) return files.remove(path);
      await save(file, Math.round(seconds));
      voice.tellRecordingSaved();
    }

    const stopWatching = whenOver(meetingId, end);
    // The lock tells the tidying in every tab that this file is no stray.
    const over = tabs
      .exclusive(file.id, recordToEnd)
      .catch(voice.tellRecordingFailed)
      .finally(() => {
        stopWatching();
        session = null;
      });
    session = { end, over };
    return (await starting) !== null;
  }

  return {
    running,
    start,
    async stop() {
      session?.end();
      // One that has not begun waits for a prompt, which may never be answered.
      if (running.getState()) await session?.over;
    },
    save,
  };
}
