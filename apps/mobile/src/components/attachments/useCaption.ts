import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { formatDecimal } from "@minutewell/domain/number/formatDecimal";
import { formatSeconds } from "@minutewell/domain/timer/countdown";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useFormats } from "../../contexts/FormatsContext";
import { useWorkspace } from "../../session/WorkspaceContext";

/** An attachment's size or length, or else where its bytes are. `isHere` is undefined until known. */
export function useCaption(
  { id, kind, sizeBytes, durationSeconds, remoteKey }: Attachment,
  isHere: boolean | undefined,
): string {
  const { t } = useTranslation("attachments");
  const { locale } = useFormats();
  const { account, files } = useWorkspace();
  const percent = useStore(files.progress, (progress) => progress[id]);

  const kilobytes = Math.ceil(sizeBytes / 1024);
  const megabytes = String(Number((kilobytes / 1024).toFixed(1)));
  const size =
    kilobytes < 1000
      ? t("size.kilobytes", { size: kilobytes })
      : t("size.megabytes", { size: formatDecimal(megabytes, locale) });

  if (kind === "audio") {
    if (isHere === false) return t("status.recordedElsewhere");
    const length =
      durationSeconds === null ? size : formatSeconds(durationSeconds);
    return isHere ? `${length} · ${t("status.onlyHere")}` : length;
  }
  if (typeof percent === "number") {
    return t(`status.${remoteKey ? "downloading" : "uploading"}`, { percent });
  }
  if (remoteKey || !account || isHere === undefined) return size;
  if (!isHere) return t("status.notUploaded");
  return t(`status.${percent === "failed" ? "uploadFailed" : "waiting"}`);
}
