import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { exportApp } from "./expo";

async function bundledSources(output: string): Promise<string[]> {
  const files = await readdir(output, { recursive: true });
  const maps = files.filter((file) => /\.(js|hbc)\.map$/.test(file));
  const texts = await Promise.all(
    maps.map((file) => readFile(join(output, file), "utf8")),
  );
  return texts.flatMap((text) => JSON.parse(text).sources as string[]);
}

function isFromDev(source: string): boolean {
  return /^(\.\.\/|\/)*dev\/|@minutewell\/dev\//.test(source);
}

for (const platform of ["ios", "android", "web"]) {
  const output = await mkdtemp(join(tmpdir(), `minutewell-${platform}-`));
  await exportApp("apps/mobile", [
    ...["--platform", platform, "--output-dir", output, "--source-maps"],
    // Hermes ships no compiler for Linux on Arm.
    ...(process.platform === "linux" && process.arch !== "x64"
      ? ["--no-bytecode"]
      : []),
  ]);
  const sources = await bundledSources(output);
  await rm(output, { recursive: true });

  // Shows that paths have the form which `isFromDev` expects.
  if (!sources.includes("/packages/domain/limits.ts")) {
    throw new Error(`The ${platform} source maps do not list our own files`);
  }
  const strays = sources.filter(isFromDev);
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} app holds dev files:\n${strays.join("\n")}`,
    );
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
