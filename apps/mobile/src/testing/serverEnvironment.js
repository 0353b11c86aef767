const { testEnvironment } = require("jest-expo/jest-preset");
const { require: requireTypeScript } = require("tsx/cjs/api");

/** Gives a test `openMemoryBackend` and `openFixedSignIn`. The server is loaded by Node itself, outside the phone's sandbox. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    for (const name of ["testBackend", "fixedSignIn"]) {
      Object.assign(
        this.global,
        requireTypeScript(`@minutewell/dev/testing/${name}`, __filename),
      );
    }
  }
};
