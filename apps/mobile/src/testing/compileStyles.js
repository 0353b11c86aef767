const { execFileSync } = require("node:child_process");
const path = require("node:path");

/** Runs Tailwind for phones once, as NativeWind's Metro plug-in does, and hands the result to every test. */
module.exports = () => {
  process.env.PHONE_CSS = execFileSync(
    "npx",
    ["tailwindcss", "--input", "global.css", "--no-autoprefixer"],
    {
      cwd: path.join(__dirname, "../.."),
      env: { ...process.env, NATIVEWIND_OS: "ios" },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
};
