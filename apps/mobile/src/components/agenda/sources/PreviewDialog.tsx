import type { AgendaContent } from "@minutewell/domain/agendaSources/fillAgenda";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../common/Dialog";
import { DialogButtons } from "../../common/DialogButtons";
import { TopicsPreview } from "./TopicsPreview";

export type SourceActions = {
  onAdd(content: AgendaContent): Promise<void>;
  onClose(): void;
};

type Props = SourceActions & {
  title: string;
  content: AgendaContent;
  onBack(): void;
  children?: ReactNode;
};

/** The second step: what was chosen, before it is added. */
export function PreviewDialog({
  title,
  content,
  onAdd,
  onBack,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(["agenda", "common"]);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <DialogButtons
          dismiss={{ label: t("common:back"), onPress: onBack }}
          main={{
            label: t("preview.add", { count: content.topics.length }),
            onPress: () => onAdd(content),
          }}
        />
      }
    >
      <TopicsPreview topics={content.topics} />
      {children}
    </Dialog>
  );
}
