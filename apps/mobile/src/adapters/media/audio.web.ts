import { recordingTypes } from "@minutewell/domain/attachment/attachmentSchema";
import { SECOND } from "@minutewell/domain/time/duration";
import type { DeviceAudio, Recording } from "@minutewell/ports/audio";

import { appendBlob } from "./blobStore";

/** The most that a crash loses. */
const PART_LENGTH = 5 * SECOND;

const askBeforeLeaving = (event: Event): void => event.preventDefault();

async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    if (error instanceof Error && error.name === "NotAllowedError") return null;
    throw error;
  }
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function startRecording(
  recorder: MediaRecorder,
  path: string,
  onCutOff: () => void,
): Recording {
  const startedAt = performance.now();
  let stored = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    stored = stored.then(() => appendBlob(path, data));
    stored.catch(onCutOff);
  };
  const stopped = new Promise((resolve) =>
    recorder.addEventListener("stop", resolve),
  );
  recorder.onstop = onCutOff;
  recorder.start(PART_LENGTH);
  addEventListener("beforeunload", askBeforeLeaving);

  return {
    read: () => ({
      seconds: (performance.now() - startedAt) / SECOND,
      paused: recorder.stream.getTracks().some(({ muted }) => muted),
    }),
    async stop() {
      recorder.onstop = null;
      recorder.stop();
      await stopped;
      closeMicrophone(recorder.stream);
      removeEventListener("beforeunload", askBeforeLeaving);
      await stored;
    },
  };
}

export function createAudio(): DeviceAudio {
  const format = globalThis.MediaRecorder?.isTypeSupported(recordingTypes.webm)
    ? "webm"
    : "m4a";

  return {
    format,
    isDenied: () =>
      navigator.permissions.query({ name: "microphone" }).then(
        ({ state }) => state === "denied",
        () => false,
      ),

    async record(path, onCutOff) {
      const stream = await openMicrophone();
      if (!stream) return null;
      try {
        const recorder = new MediaRecorder(stream, {
          mimeType: recordingTypes[format],
          audioBitsPerSecond: 48_000,
        });
        return startRecording(recorder, path, onCutOff);
      } catch (error) {
        closeMicrophone(stream);
        throw error;
      }
    },

    // Each part is stored at its path as it is recorded.
    async recover() {},

    openPlayer(uri, onStatus) {
      const audio = new Audio(uri);
      const closing = new AbortController();
      const report = (): void =>
        onStatus({
          playing: !audio.paused,
          seconds: audio.currentTime,
          duration: Number.isFinite(audio.duration) ? audio.duration : 0,
          failed: audio.error !== null,
        });
      for (const event of ["timeupdate", "play", "pause", "error"]) {
        audio.addEventListener(event, report, { signal: closing.signal });
      }
      return {
        play: () => void audio.play().catch(report),
        pause: () => audio.pause(),
        seekTo(seconds) {
          audio.currentTime = seconds;
        },
        close() {
          closing.abort();
          audio.pause();
        },
      };
    },
  };
}
