import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";

import { createAudio } from "./audio";
import { createDeviceFiles } from "./deviceFiles";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

test("a denied microphone starts no recorder", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createAudio().record("store/a.b.m4a", jest.fn())).toBeNull();
  expect(AudioModule.AudioRecorder).not.toHaveBeenCalled();
});

test("where the background is refused it records in front, and keeps the file", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  const folder = new Directory(Paths.document, "Audio");
  folder.create();
  new File(folder, "killed.m4a").write("x");
  const output = new File(folder, "new.m4a");
  AudioModule.AudioRecorder.mockImplementation(() => ({
    uri: output.uri,
    async prepareToRecordAsync() {
      const [mode] = setAudioModeAsync.mock.lastCall;
      if (mode.allowsBackgroundRecording) throw new Error("No notifications");
    },
    record: () => output.write("sound"),
    addListener: () => ({ remove() {} }),
    async stop() {},
    release() {},
  }));

  const recording = await createAudio().record("store/a.b.m4a", jest.fn());
  await recording.stop();

  const files = createDeviceFiles();
  expect(await files.list("store")).toEqual(["store/a.b.m4a"]);
  expect(await files.sizeOf("store/a.b.m4a")).toBe(5);
  expect(folder.list()).toEqual([]);
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});
