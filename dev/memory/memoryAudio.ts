import type { DeviceAudio } from "@minutewell/ports/audio";
import type { DeviceFiles } from "@minutewell/ports/deviceFiles";

/** Every recording is three bytes and 65 seconds long. */
export function createMemoryAudio(files: DeviceFiles): DeviceAudio {
  return {
    format: "aac",
    isDenied: async () => false,
    record: async (path) => ({
      read: () => ({ seconds: 65, paused: false }),
      stop: () => files.write(path, Uint8Array.of(1, 2, 3)),
    }),
    async recover() {},
    openPlayer: () => ({ play() {}, pause() {}, seekTo() {}, close() {} }),
  };
}
