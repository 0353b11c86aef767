import { expect, onTestFinished, test, vi } from "vitest";

import { createAudio } from "./audio.web";

test("a browser that cannot record gives the microphone back", async () => {
  const track = { stop: vi.fn() };
  const getUserMedia = async () => ({ getTracks: () => [track] });
  vi.stubGlobal("navigator", { mediaDevices: { getUserMedia } });
  onTestFinished(() => void vi.unstubAllGlobals());

  await expect(createAudio().record("a/b.webm", vi.fn())).rejects.toThrow(
    "MediaRecorder",
  );
  expect(track.stop).toHaveBeenCalledOnce();
});
