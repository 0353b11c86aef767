import { spawn } from "node:child_process";
import { once } from "node:events";

import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { onTestFinished, vi } from "vitest";

// With no provider configured, a real server has nothing outside to call.
const { MASTER_KEY, PUBLIC_URL, SMTP_URL, MAIL_FROM } = devEnvironment;
const postgresSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith("PG"),
);
const defaults = {
  ...Object.fromEntries(postgresSettings),
  ...{ MASTER_KEY, PUBLIC_URL, SMTP_URL, MAIL_FROM },
  HOST: "127.0.0.1",
  PORT: "0",
};

/** A production entry point as a child process, which ends with the test at the latest. */
export function runProcess(
  entry: "server" | "admin",
  settings: Record<string, string>,
  args: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", `apps/backend/${entry}.ts`, ...args],
    { env: { ...defaults, ...settings } },
  );
  const ended = once(child, "close");
  const running = {
    output: "",
    ended,
    end(signal: "SIGTERM" | "SIGKILL") {
      child.kill(signal);
      return ended;
    },
    async address() {
      const port = await vi.waitUntil(() => {
        if (child.exitCode !== null) throw new Error(running.output);
        return running.output.match(/"port":(\d+)/)?.[1];
      }, 100_000);
      return `http://127.0.0.1:${port}`;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      running.output += chunk;
    });
  }
  onTestFinished(async () => void (await running.end("SIGKILL")));
  return running;
}
