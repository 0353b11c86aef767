import { join } from "node:path";

import { generateSW } from "workbox-build";

import { exportApp } from "./expo";
import { precompress } from "./precompress";

const [project = "apps/mobile"] = process.argv.slice(2);
const output = join(project, "dist");

await exportApp(project, ["--platform", "web"]);

const { warnings } = await generateSW({
  globDirectory: output,
  globPatterns: ["**/*.{html,js,css,svg,png}", "manifest.json"],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: join(output, "sw.js"),
  navigateFallback: "/index.html",
  // The providers send the browser back to these, and only the server can answer.
  navigateFallbackDenylist: [/^\/(auth|connections|health)\b/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

await precompress(output);
