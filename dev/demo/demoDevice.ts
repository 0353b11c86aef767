import type { Command } from "@minutewell/domain/change/editor";
import type { Credentials } from "@minutewell/protocol/account/credentials";

import { openTestEngine } from "../testing/testEngine";

export type DemoDevice = {
  personId: string;
  /** Runs a command as if it were that time. */
  at<Result>(now: number, command: Command<Result>): Promise<Result>;
  /** Fails unless the server took everything. */
  sync(): Promise<void>;
  close(): Promise<void>;
};

export async function openDemoDevice(
  server: Parameters<typeof openTestEngine>[0],
  credentials: Credentials,
): Promise<DemoDevice> {
  const engine = await openTestEngine(server, credentials);
  return {
    personId: engine.personId,
    at: (now, command) => engine.edit((editor) => command({ ...editor, now })),
    async sync() {
      const synced = await engine.syncNow();
      const { problem, refused } = engine.status.getState();
      if (synced && refused === 0) return;
      throw new Error(
        `The demo did not sync: ${problem ?? "a change was refused"}`,
      );
    },
    close: engine.close,
  };
}
