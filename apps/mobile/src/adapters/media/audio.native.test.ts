import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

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

function mockRecorder(name) {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  const folder = new Directory(Paths.document, "Audio");
  folder.create({ idempotent: true });
  const output = new File(folder, name);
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
  return folder;
}

test("where the background is refused it records in front, and keeps the file", async () => {
  const folder = mockRecorder("whole");
  const recording = await createAudio().record("store/a.b.m4a", jest.fn());
  await recording.stop();

  const files = createDeviceFiles();
  expect(await files.list("store")).toEqual(["store/a.b.m4a"]);
  expect(await files.sizeOf("store/a.b.m4a")).toBe(5);
  expect(folder.list()).toEqual([]);
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test("what a killed app had recorded is kept on iOS, and cleared away on Android", async () => {
  const killed = createAudio();
  mockRecorder("killed");
  await killed.record(`killed/a.b.${killed.format}`, jest.fn());
  const [{ extension }] = AudioModule.AudioRecorder.mock.lastCall;

  const relaunched = createAudio();
  await relaunched.recover();
  expect([extension, await createDeviceFiles().list("killed")]).toEqual(
    Platform.OS === "ios" ? [".aac", ["killed/a.b.aac"]] : [".m4a", []],
  );

  const folder = mockRecorder("running");
  await relaunched.record("store/c.d.aac", jest.fn());
  await relaunched.recover();
  expect(folder.list().map(({ name }) => name)).toEqual(["running"]);
});
