const path = require("node:path");

const { spacing } = require("tailwindcss/defaultTheme");

const { light } = require("./src/theme/tokens.json");

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  future: { hoverOnlyWhenSupported: true },
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Only the tokens exist, and ThemeScope gives them their light or dark value.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(light).map((token) => [token, `var(--${token})`]),
      ),
    },
    // In pixels, so that larger text does not also widen the margins.
    spacing: Object.fromEntries(
      Object.keys(spacing).map((step) => [
        step,
        step === "px" ? "1px" : `${step * 4}px`,
      ]),
    ),
  },
};
