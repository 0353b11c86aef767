const { testEnvironment } = require("jest-expo/jest-preset");
const { require: requireTypeScript } = require("tsx/cjs/api");

/** Gives a test `openMemoryBackend`. The server is loaded by Node itself, outside the phone's sandbox. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.openMemoryBackend = requireTypeScript(
      "@minutewell/dev/testing/testBackend",
      __filename,
    ).openMemoryBackend;
  }
};
