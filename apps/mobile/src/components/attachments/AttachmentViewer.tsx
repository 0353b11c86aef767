import { readAttachments } from "@minutewell/domain/attachment/attachmentCommands";
import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { createContext, type ReactNode, useState } from "react";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { useRecords } from "../../hooks/useRecords";
import { PhotoViewer } from "./PhotoViewer";
import { PlayerDialog } from "./PlayerDialog";

type Shown = Pick<Attachment, "id" | "meetingId">;
type Show = (attachment: Shown | null) => void;

const ShowContext = createContext<Show | null>(null);

export function useShowAttachment(): Show {
  return useRequiredContext(ShowContext);
}

/** Above the screens, so that a photo stays open when turning the phone rearranges them. */
export function AttachmentViewer({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [shown, show] = useState<Shown | null>(null);
  return (
    <ShowContext value={show}>
      {children}
      {shown && <Viewer id={shown.id} meetingId={shown.meetingId} />}
    </ShowContext>
  );
}

function Viewer({ id, meetingId }: Shown): ReactNode {
  const show = useShowAttachment();
  const { data: attachments = [] } = useRecords(
    ["attachments", meetingId],
    (reader) => readAttachments(reader, meetingId),
  );
  const shown = attachments.find((attachment) => attachment.id === id);
  if (!shown) return null;
  return shown.kind === "audio" ? (
    <PlayerDialog recording={shown} onClose={() => show(null)} />
  ) : (
    <PhotoViewer
      photo={shown}
      photos={attachments.filter(({ kind }) => kind === "photo")}
      onShow={(next) => show({ id: next, meetingId })}
      onClose={() => show(null)}
    />
  );
}
