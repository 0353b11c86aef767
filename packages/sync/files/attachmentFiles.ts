import {
  addAttachment,
  type NewAttachment,
} from "@minutewell/domain/attachment/attachmentCommands";
import {
  type Attachment,
  isTooLarge,
} from "@minutewell/domain/attachment/attachmentSchema";
import { RuleError } from "@minutewell/domain/ruleError";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SyncEngine } from "../engine/syncEngine";
import type { Replica } from "../replica/replica";
import { attachmentPath } from "./filePaths";
import { followRecords } from "./followRecords";
import {
  createMeetingRecorder,
  type MeetingRecorder,
  type RecorderVoice,
} from "./meetingRecorder";
import { createTransfers, type Progress } from "./transfers";
import { startUploadQueue } from "./uploadQueue";

/** The bytes of one profile's attachments. */
export type AttachmentFiles = {
  progress: StoreApi<Progress>;
  recorder: MeetingRecorder;
  /** `uri` is a picker's temporary file. */
  attach(file: Omit<NewAttachment, "id">, uri: string): Promise<void>;
  /** The path in `DeviceFiles`, after a download if need be. Null if only another device has the bytes. */
  locate(attachment: Attachment): Promise<string | null>;
  /** How many photos and files the server still lacks. */
  countWaiting(): number;
  /** Tries to upload them at once. */
  sendWaiting(): Promise<void>;
  /** Saves a running recording, so it comes before closing the replica. */
  close(): Promise<void>;
};

type Owner = {
  storeName: string;
  personId: string;
  replica: Replica;
  account: {
    sync: SyncEngine;
    signIn: { serverUrl: string; token: string };
  } | null;
};

export function openAttachmentFiles(
  ports: Pick<DevicePorts, "audio" | "files" | "ids" | "tabs">,
  owner: Owner,
  voice: RecorderVoice,
): AttachmentFiles {
  const { files, ids, tabs } = ports;
  const { storeName, replica, account } = owner;
  const closing = new AbortController();
  const progress = createStore<Progress>(() => ({}));
  const waiting = new Map<string, Attachment>();
  const recorder = createMeetingRecorder(ports, owner, voice);
  const transfers =
    account && createTransfers(files, storeName, account.signIn, progress);
  const uploads =
    account &&
    transfers &&
    startUploadQueue(account.sync, waiting, transfers.upload, tabs.exclusive);
  const follower = followRecords(ports, {
    ...owner,
    status: account?.sync.status,
    waiting,
    onWaiting: () => void uploads?.retry(),
    saveRecording: recorder.save,
  });

  return {
    progress,
    recorder,
    async attach(file, uri) {
      if (isTooLarge(file)) throw new RuleError("attachmentTooLarge");
      const attachment = { ...file, id: ids.next() };
      const path = attachmentPath(storeName, attachment);
      await tabs.exclusive(attachment.id, async () => {
        try {
          await files.keep(path, uri);
          await replica.edit((editor) => addAttachment(editor, attachment));
        } catch (error) {
          await files.remove(path);
          throw error;
        }
      });
    },
    async locate(attachment) {
      const path = attachmentPath(storeName, attachment);
      const isHere = async (): Promise<boolean> =>
        (await files.sizeOf(path)) !== null;
      if (await isHere()) return path;
      if (!transfers || !attachment.remoteKey) return null;
      await tabs.exclusive(attachment.id, async () => {
        if (await isHere()) return;
        await transfers.download(attachment, closing.signal);
        const record = await replica.reader.get("attachment", attachment.id);
        if (!record || record.deleted) await files.remove(path);
      });
      return path;
    },
    countWaiting: () => waiting.size,
    async sendWaiting() {
      await follower.reviewAll();
      await uploads?.retry();
      await follower.reviewAll();
    },
    async close() {
      await recorder.stop();
      closing.abort();
      uploads?.stop();
      follower.stop();
    },
  };
}
