import type { DeviceFiles } from "@minutewell/ports/deviceFiles";

import { readPath, recordingPath } from "./filePaths";

type Owner = { storeName: string; userId: string };

const keptFor = (userId: string): string => `kept-${userId}`;

async function moveRecordings(
  files: DeviceFiles,
  from: string,
  to: string,
): Promise<void> {
  for (const path of await files.list(from)) {
    const { recording } = readPath(path);
    if (recording) await files.move(path, recordingPath(to, recording));
  }
}

/** Recordings have no other copy, so they outlast a sign-out. */
export function keepRecordings(
  files: DeviceFiles,
  { storeName, userId }: Owner,
): Promise<void> {
  return moveRecordings(files, storeName, keptFor(userId));
}

export function returnRecordings(
  files: DeviceFiles,
  { storeName, userId }: Owner,
): Promise<void> {
  return moveRecordings(files, keptFor(userId), storeName);
}
