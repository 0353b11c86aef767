import { create } from "@minutewell/domain/change/change";
import type { Editor } from "@minutewell/domain/change/editor";
import { openReplica, type Replica } from "@minutewell/sync/replica/replica";
import { v7 } from "uuid";

import { createMemoryAudio } from "../memory/memoryAudio";
import { createMemoryFiles } from "../memory/memoryFiles";
import { createMemoryKeyValues } from "../memory/memoryKeyValues";
import { createMemoryRecordStores } from "../memory/memoryRecordStores";
import { createMemoryTabs } from "../memory/memoryTabs";
import { nodeCipher } from "./nodeCipher";
import { createTestNetwork } from "./testNetwork";

export function createTestClock(start = "2027-02-08T09:00:00Z") {
  let now = Date.parse(start);
  return {
    now: () => now,
    set(time: string) {
      now = Date.parse(time);
    },
    advance(milliseconds: number) {
      now += milliseconds;
    },
  };
}

/** The ports that a replica and its sync need, all in memory. */
export function createTestPorts(start?: string) {
  const files = createMemoryFiles();
  return {
    audio: createMemoryAudio(files),
    cipher: nodeCipher,
    clock: createTestClock(start),
    files,
    foreground: { onReturn: () => () => {} },
    ids: { next: () => v7() },
    keyValues: createMemoryKeyValues(),
    network: createTestNetwork(),
    recordStores: createMemoryRecordStores(),
    tabs: createMemoryTabs(),
  };
}

/** `act(command, ...input)` runs a command on the device. */
export function actingOn(device: Pick<Replica, "edit">) {
  return <Input extends unknown[], Result>(
    command: (editor: Editor, ...input: Input) => Promise<Result>,
    ...input: Input
  ) => device.edit((editor) => command(editor, ...input));
}

/** A local user's device, for running commands in tests. */
export async function openTestDevice(start?: string) {
  const ports = createTestPorts(start);
  const personId = ports.ids.next();
  const replica = await openReplica(ports, { storeName: "local", personId });
  await replica.edit((editor) =>
    editor.change([create("person", personId, { name: "Ana Ruiz" })]),
  );
  return { ...ports, ...replica, personId };
}
