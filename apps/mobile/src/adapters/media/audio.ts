import { SECOND } from "@minutewell/domain/time/duration";
import type { DeviceAudio } from "@minutewell/ports/audio";
import {
  AudioModule,
  type AudioRecorder,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { adtsPlaylist } from "./adtsPlaylist";
import { createDeviceFiles } from "./deviceFiles";

// Bare AAC (ADTS) stays playable if the app is killed. An M4A gets its index only at the stop.
const format = "aac";

/** Says where the latest recording was begun, and where it belongs. */
const marker = (): File => new File(Paths.document, "recording.json");

// A flag that is left out is switched off, so each call gives the whole mode.
function setMode(recording: boolean, inBackground = false): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: recording,
    allowsBackgroundRecording: inBackground,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}

// By names, because iOS moves the app's folder with every update.
function markForRecovery({ parentDirectory, name }: File, path: string): void {
  marker().write(JSON.stringify({ folder: parentDirectory.name, name, path }));
}

async function startRecorder(
  path: string,
  inBackground: boolean,
): Promise<AudioRecorder> {
  await setMode(true, inBackground);
  const { sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  const recorder = new AudioModule.AudioRecorder({
    extension: `.${format}`,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    directory: "document",
    ...(Platform.OS === "ios" ? ios : { ...android, outputFormat: "aac_adts" }),
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    if (recorder.uri) markForRecovery(new File(recorder.uri), path);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

// Android's player cannot seek in bare AAC, but can in a playlist of its parts.
function seekableSource(uri: string): string {
  if (Platform.OS === "ios" || !uri.endsWith(`.${format}`)) return uri;
  const playlist = new File(Paths.cache, "recording.m3u8");
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    playlist.write(
      adtsPlaylist(uri, (start, length) => {
        handle.offset = start;
        return handle.readBytes(length);
      }),
    );
  } finally {
    handle.close();
  }
  return playlist.uri;
}

export function createAudio(): DeviceAudio {
  const files = createDeviceFiles();
  let recording = false;

  return {
    format,
    async isDenied() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      return !granted && !canAskAgain;
    },

    async record(path, onCutOff) {
      if (!(await requestRecordingPermissionsAsync()).granted) return null;
      // Android records in the background only if it may show a notification.
      const recorder = await startRecorder(path, true).catch(() =>
        startRecorder(path, false),
      );
      recording = true;
      const { uri } = recorder;
      const ending = recorder.addListener("recordingStatusUpdate", (status) => {
        if (status.isFinished || status.hasError) onCutOff();
      });
      return {
        read() {
          const { durationMillis, isRecording } = recorder.getStatus();
          return { seconds: durationMillis / SECOND, paused: !isRecording };
        },
        async stop() {
          ending.remove();
          // It fails if the system has stopped it already; the file is kept either way.
          await recorder.stop().catch(console.error);
          recorder.release();
          recording = false;
          if (uri) await files.keep(path, uri);
          await setMode(false);
        },
      };
    },

    async recover() {
      if (recording || !marker().exists) return;
      const { folder, name, path } = JSON.parse(await marker().text());
      const left = new File(Paths.document, folder, name);
      if (left.exists && left.size > 0) await files.keep(path, left.uri);
      marker().delete();
    },

    openPlayer(uri, onStatus) {
      if (!recording) setMode(false).catch(console.error);
      const player = createAudioPlayer(seekableSource(uri), {
        updateInterval: SECOND / 4,
        keepAudioSessionActive: recording,
      });
      const updates = player.addListener("playbackStatusUpdate", (status) => {
        if (status.didJustFinish) player.pause();
        const { playing, currentTime, duration, error } = status;
        onStatus({ playing, seconds: currentTime, duration, failed: !!error });
      });
      return {
        play: () => player.play(),
        pause: () => player.pause(),
        seekTo: (seconds) => void player.seekTo(seconds),
        close() {
          updates.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
