import {
  ANY_BYTES,
  type Attachment,
} from "@minutewell/domain/attachment/attachmentSchema";
import { MINUTE } from "@minutewell/domain/time/duration";
import type { DeviceFiles } from "@minutewell/ports/deviceFiles";
import { ApiError } from "@minutewell/protocol/apiError";
import {
  downloadEndpoint,
  uploadEndpoint,
} from "@minutewell/protocol/attachment/attachmentEndpoints";
import type { StoreApi } from "zustand/vanilla";

import { startWatchdog } from "../server/watchdog";
import { attachmentPath } from "./filePaths";

const LONGEST_STALL = MINUTE;

/** By attachment id: the percentage of a transfer under way, or that the last one failed. */
export type Progress = Record<string, number | "failed" | undefined>;

export type Transfers = {
  upload(attachment: Attachment, signal: AbortSignal): Promise<void>;
  download(attachment: Attachment, signal: AbortSignal): Promise<void>;
};

export function createTransfers(
  files: DeviceFiles,
  storeName: string,
  { serverUrl, token }: { serverUrl: string; token: string },
  progress: StoreApi<Progress>,
): Transfers {
  async function transfer(
    direction: keyof Transfers,
    route: string,
    attachment: Attachment,
    signal: AbortSignal,
  ): Promise<void> {
    const { id, sizeBytes } = attachment;
    const watchdog = startWatchdog(signal, LONGEST_STALL);

    function onProgress(bytes: number): void {
      if (watchdog.signal.aborted) return;
      watchdog.feed();
      progress.setState({ [id]: Math.floor((100 * bytes) / (sizeBytes || 1)) });
    }

    onProgress(0);
    try {
      await files[direction](attachmentPath(storeName, attachment), {
        url: serverUrl + route.replace("{id}", id),
        headers: {
          Authorization: `Bearer ${token}`,
          "Content-Type": ANY_BYTES,
        },
        signal: watchdog.signal,
        onProgress,
      });
      progress.setState({ [id]: undefined });
    } catch {
      progress.setState({ [id]: "failed" });
      // The request's own error would carry the token into logs.
      throw new ApiError("unreachable");
    } finally {
      watchdog.stop();
    }
  }

  return {
    upload: (attachment, signal) =>
      transfer("upload", `${uploadEndpoint.path}?id={id}`, attachment, signal),
    async download(attachment, signal) {
      await transfer("download", downloadEndpoint.path, attachment, signal);
      const path = attachmentPath(storeName, attachment);
      if ((await files.sizeOf(path)) === attachment.sizeBytes) return;
      // It is a captive portal's page, not the file.
      await files.remove(path);
      throw new ApiError("unreachable");
    },
  };
}
