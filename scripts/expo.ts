import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import { resolve } from "node:path";

// Without these, Expo calls its own servers and announces itself on the local network.
const QUIET = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export function spawnExpo(
  project: string,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  // Expo serves a public folder only from inside the project.
  if (project === "dev") {
    cpSync("apps/mobile/public", "dev/public", { recursive: true });
  }
  const cli = createRequire(resolve(project, "package.json")).resolve(
    "expo/bin/cli",
  );
  return spawn(process.execPath, [cli, ...args], {
    cwd: project,
    env: { ...process.env, ...QUIET, ...env },
    stdio: "inherit",
  });
}

export async function exportApp(
  project: string,
  args: string[],
): Promise<void> {
  const [status] = await once(spawnExpo(project, ["export", ...args]), "exit");
  if (status !== 0) throw new Error(`Exporting ${project} failed`);
}
