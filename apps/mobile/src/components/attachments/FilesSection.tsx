import { readAttachments } from "@minutewell/domain/attachment/attachmentCommands";
import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import { ListCard } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Section } from "../common/Section";
import { PanelHint } from "../live/PanelHint";
import type { Panel } from "../live/panel";
import { AttachButton } from "./AttachButton";
import { AttachmentRow } from "./AttachmentRow";
import { PhotoViewer } from "./PhotoViewer";
import { PlayerDialog } from "./PlayerDialog";

export const filesPanel: Panel = {
  name: "files",
  Content: FilesSection,
  column: "left",
  readCount: async (reader, { id }) =>
    (await readAttachments(reader, id)).length,
};

export function FilesSection({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation("attachments");
  const query = useRecords(["attachments", meeting.id], (reader) =>
    readAttachments(reader, meeting.id),
  );
  return (
    <Section
      title={t("title")}
      trailing={<AttachButton meeting={meeting} worded />}
    >
      <Loaded query={query}>
        {(attachments) =>
          attachments.length === 0 ? (
            <PanelHint text={t("empty")} />
          ) : (
            <AttachmentList attachments={attachments} />
          )
        }
      </Loaded>
    </Section>
  );
}

function AttachmentList({
  attachments,
}: {
  attachments: Attachment[];
}): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = attachments.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  return (
    <>
      <ListCard>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onOpen={() => setOpenId(attachment.id)}
          />
        ))}
      </ListCard>
      {open?.kind === "photo" && (
        <PhotoViewer
          photo={open}
          photos={attachments.filter(({ kind }) => kind === "photo")}
          onShow={setOpenId}
          onClose={close}
        />
      )}
      {open?.kind === "audio" && (
        <PlayerDialog recording={open} onClose={close} />
      )}
    </>
  );
}
