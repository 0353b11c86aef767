import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useQuery } from "@tanstack/react-query";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Mic from "lucide-react-native/icons/mic";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { usePorts } from "../../contexts/PortsContext";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError } from "../../toast/toast";
import type { MenuItem } from "../common/Menu";

/** The menu item that starts or stops a recording; disabled while the microphone is denied. */
export function useRecordItem(meeting: Meeting): MenuItem | null {
  const { t } = useTranslation("attachments");
  const { audio, foreground } = usePorts();
  const { recorder } = useWorkspace().files;
  const running = useStore(recorder.running);
  const { data: denied, refetch } = useQuery({
    queryKey: ["microphoneDenied"],
    queryFn: audio.isDenied,
  });
  useEffect(
    () => foreground.onReturn(() => void refetch()),
    [foreground, refetch],
  );

  async function start(): Promise<void> {
    try {
      if (!(await recorder.start(meeting.id))) showError(t("recording.denied"));
    } catch (error) {
      console.error(error);
      showError(t("recording.failed"));
    }
  }

  if (running) {
    return {
      label: t("recording.stop"),
      icon: CircleStop,
      onPress: recorder.stop,
    };
  }
  if (meeting.status === "ended") return null;
  return {
    label: t("recording.start"),
    icon: Mic,
    disabled: denied,
    onPress: start,
  };
}
