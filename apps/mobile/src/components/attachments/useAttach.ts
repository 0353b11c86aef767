import {
  ANY_BYTES,
  mimeTypeSchema,
} from "@minutewell/domain/attachment/attachmentSchema";
import { withoutExtension } from "@minutewell/domain/exporting/fileName";
import type { PickedFile } from "@minutewell/ports/pickers";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { usePorts } from "../../contexts/PortsContext";
import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError, showNotice } from "../../toast/toast";

// Handwriting across a whole whiteboard stays legible at this size.
const PHOTO = { longestSide: 2560, quality: 0.8 };
const PICKING_FOR = "pickingFor";

type Kind = "photo" | "file";

type Attach = (
  meetingId: string,
  kind: Kind,
  pick: () => Promise<PickedFile[]>,
) => Promise<void>;

/** Attaches what the user picks. One that is refused does not hold up the others. */
export function useAttach(): Attach {
  const { t } = useTranslation("attachments");
  const { pickers } = usePorts();
  const { clock, files, keyValues } = useWorkspace();
  const { time } = useFormats();
  const describeFailure = useDescribeFailure();

  /** Returns why the file could not be attached, if it could not. */
  async function store(
    meetingId: string,
    kind: Kind,
    picked: PickedFile & { name: string },
  ): Promise<string | undefined> {
    const { name, sizeBytes, uri } = picked;
    if (kind === "file") {
      const mimeType = mimeTypeSchema.catch(ANY_BYTES).parse(picked.mimeType);
      const file = { meetingId, kind, fileName: name, mimeType, sizeBytes };
      await files.attach(file, uri);
      return;
    }
    const jpeg = await pickers.compress(uri, PHOTO).catch(() => null);
    if (!jpeg) return t("photo.unreadable");
    const photo = {
      meetingId,
      kind,
      fileName: `${withoutExtension(name)}.jpg`,
      mimeType: "image/jpeg",
      sizeBytes: jpeg.sizeBytes,
    };
    await files
      .attach(photo, jpeg.uri)
      .finally(() => pickers.discard(jpeg.uri));
  }

  const attach: Attach = async (meetingId, kind, pick) => {
    const [, picked] = await Promise.all([
      keyValues.setItem(PICKING_FOR, meetingId),
      pick(),
    ]);
    const problems: string[] = [];
    let name = "";
    for (const file of picked) {
      name = file.name ?? t("photo.name", { time: time(clock.now()) });
      const reason = await store(meetingId, kind, { ...file, name }).catch(
        describeFailure,
      );
      if (reason) problems.push(t("notAttached", { name, reason }));
      pickers.discard(file.uri);
    }
    const count = picked.length;
    if (problems.length > 0) showError(problems.join("\n"));
    else if (count > 1) showNotice(t("attachedMany", { count }));
    else if (count > 0) showNotice(t("attached", { name }));
  };

  return (...request) =>
    attach(...request).catch((error) => showError(describeFailure(error)));
}

/** Android may close the app while its camera is open, and hands the photo over at the next launch. */
export function PhotoRecovery(): null {
  const { pickers } = usePorts();
  const { keyValues } = useWorkspace();
  const attach = useAttach();
  const recover = useEffectEvent(async () => {
    const meetingId = await keyValues.getItem(PICKING_FOR);
    if (meetingId) await attach(meetingId, "photo", pickers.recoverPhotos);
  });
  useEffect(() => void recover(), []);
  return null;
}
