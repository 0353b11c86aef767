import { cp, rm } from "node:fs/promises";
import { join, relative } from "node:path";

import { migrationsFolder } from "@minutewell/drizzle/migrationsFolder";
import { build, type Plugin } from "esbuild";

// Bundles a workspace's entry points into its dist/. Run through tsx, the same
// code takes more memory, and pays for naming every closure that it creates.
const [workspace = "", ...entries] = process.argv.slice(2);
const outdir = join(workspace, "dist");

// By path, so that each workspace's code keeps the version that it asked for.
const leaveLibrariesOut: Plugin = {
  name: "leave libraries out",
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^[@\w]/ }, async ({ path, ...from }) => {
      if (from.pluginData || path.startsWith("@minutewell/")) return null;
      const found = await resolve(path, { ...from, pluginData: true });
      if (!found.path.includes("node_modules")) return null;
      return { path: relative(outdir, found.path), external: true };
    });
  },
};

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: entries.map((entry) => join(workspace, entry)),
  entryNames: "[name]",
  outdir,
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  conditions: [],
  plugins: [leaveLibrariesOut],
});
await cp(migrationsFolder, join(outdir, "migrations"), { recursive: true });
