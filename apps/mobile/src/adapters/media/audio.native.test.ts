import {
  AudioModule,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { createAudio } from "./audio";
import { createDeviceFiles } from "./deviceFiles";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(() => ({ addListener() {} })),
  RecordingPresets: {
    HIGH_QUALITY: {
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

test("a denied microphone starts no recorder", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createAudio().record("store/a.b.aac", jest.fn())).toBeNull();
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
    release: jest.fn(),
  }));
  return folder;
}

test("where the background is refused it records in front, and keeps the file", async () => {
  const folder = mockRecorder("whole");
  const recording = await createAudio().record("store/a.b.aac", jest.fn());
  await recording.stop();

  const files = createDeviceFiles();
  expect(await files.list("store")).toEqual(["store/a.b.aac"]);
  expect(await files.sizeOf("store/a.b.aac")).toBe(5);
  expect(folder.list()).toEqual([]);
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test("what a killed app had recorded is kept, in a format that needs no index", async () => {
  const killed = createAudio();
  mockRecorder("killed");
  await killed.record(`killed/a.b.${killed.format}`, jest.fn());
  const [{ extension, outputFormat }] = AudioModule.AudioRecorder.mock.lastCall;

  const relaunched = createAudio();
  await relaunched.recover();
  expect(await createDeviceFiles().list("killed")).toEqual(["killed/a.b.aac"]);
  expect(extension).toBe(".aac");
  expect(outputFormat).toBe(Platform.OS === "ios" ? "aac " : "aac_adts");

  const folder = mockRecorder("running");
  await relaunched.record("store/c.d.aac", jest.fn());
  await relaunched.recover();
  expect(folder.list().map(({ name }) => name)).toEqual(["running"]);
});

test("a start that fails on a full disk leaves no recorder running", async () => {
  mockRecorder("unmarked");
  AudioModule.AudioRecorder.mockClear();
  const write = jest.spyOn(File.prototype, "write");
  write.mockImplementation((content) => {
    if (content !== "sound") throw new Error("The disk is full");
  });
  const starting = createAudio().record("store/e.f.aac", jest.fn());
  await expect(starting.finally(() => write.mockRestore())).rejects.toThrow();

  const recorders = AudioModule.AudioRecorder.mock.results;
  const releases = recorders.map(
    ({ value }) => value.release.mock.calls.length,
  );
  expect(new Set(releases)).toEqual(new Set([1]));
});

test("Android plays bare AAC through a playlist of its whole frames, so that it can seek", () => {
  // 200 bytes for 1,024 samples at 44.1 kHz.
  const frame = [0xff, 0xf1, 0x50, 0x40, 0x19, 0x1f, 0xfc];
  const cutShort = new Uint8Array(1000 * 200 + 90);
  for (let at = 0; at < cutShort.length; at += 200) cutShort.set(frame, at);
  const file = new File(Paths.document, "cut.aac");
  file.write(cutShort);

  createAudio().openPlayer(file.uri, jest.fn());
  const [source] = createAudioPlayer.mock.lastCall;
  if (Platform.OS === "ios") return expect(source).toBe(file.uri);
  expect(source).toMatch(/\.m3u8$/);
  expect(new File(source).textSync().trim().split("\n")).toEqual([
    "#EXTM3U",
    "#EXT-X-VERSION:4",
    "#EXT-X-PLAYLIST-TYPE:VOD",
    "#EXT-X-TARGETDURATION:16",
    "#EXTINF:15.209070,",
    "#EXT-X-BYTERANGE:131000@0",
    file.uri,
    "#EXTINF:8.010884,",
    "#EXT-X-BYTERANGE:69000@131000",
    file.uri,
    "#EXT-X-ENDLIST",
  ]);
});
