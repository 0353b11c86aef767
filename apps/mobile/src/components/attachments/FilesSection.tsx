import { readAttachments } from "@minutewell/domain/attachment/attachmentCommands";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import type { Panel } from "../../navigation/panel";
import { ListCard } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { PanelHint } from "../common/PanelHint";
import { Section } from "../common/Section";
import { AttachButton } from "./AttachButton";
import { AttachmentRow } from "./AttachmentRow";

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
            <ListCard>
              {attachments.map((each) => (
                <AttachmentRow key={each.id} attachment={each} />
              ))}
            </ListCard>
          )
        }
      </Loaded>
    </Section>
  );
}
