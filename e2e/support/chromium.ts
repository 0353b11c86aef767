import which from "which";

function findChromium() {
  const found = ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error("Put Chromium on PATH, or set CHROMIUM_PATH.");
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--use-fake-device-for-media-stream",
  ],
};
