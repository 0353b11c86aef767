import { defineConfig } from "vitest/config";

const exclude = ["**/node_modules/**", "**/*.native.test.*", "e2e/**"];

// Havana changes its clocks at midnight; Chatham is 12:45 ahead of UTC.
const awkwardZones = ["America/Havana", "Pacific/Chatham"];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ["dev/testing/seedProperties.ts"],
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: [...exclude, "packages/domain/**"],
        },
      },
      ...awkwardZones.map((zone) => ({
        extends: true as const,
        test: {
          name: zone,
          env: { TZ: zone },
          include: ["packages/domain/**/*.test.ts"],
          exclude,
        },
      })),
    ],
  },
});
