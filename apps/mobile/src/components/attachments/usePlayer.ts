import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import type { Player, PlayerStatus } from "@minutewell/ports/audio";
import { useEffect, useRef, useState } from "react";

import { usePorts } from "../../contexts/PortsContext";
import { useAttachmentUri } from "./useAttachmentUri";

const UNSTARTED = { playing: false, seconds: 0, duration: 0, failed: false };

/** Plays a recording for as long as the component is shown. */
export function usePlayer(
  recording: Attachment,
): PlayerStatus & { toggle(): void; seekTo(seconds: number): void } {
  const { audio } = usePorts();
  const { data: uri } = useAttachmentUri(recording);
  const player = useRef<Player>(null);
  const [status, setStatus] = useState<PlayerStatus>(UNSTARTED);
  const duration = status.duration || (recording.durationSeconds ?? 0);

  useEffect(() => {
    if (!uri) return;
    player.current = audio.openPlayer(uri, setStatus);
    player.current.play();
    return player.current.close;
  }, [audio, uri]);

  return {
    ...status,
    duration,
    toggle() {
      if (status.playing) return player.current?.pause();
      const isOver = duration > 0 && status.seconds > duration - 0.5;
      if (isOver) player.current?.seekTo(0);
      player.current?.play();
    },
    seekTo: (seconds) =>
      player.current?.seekTo(
        Math.max(0, Math.min(seconds, duration || seconds)),
      ),
  };
}
