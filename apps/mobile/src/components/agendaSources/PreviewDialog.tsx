import type { AgendaContent } from "@minutewell/domain/agenda/fillAgenda";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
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
        <>
          <Button
            variant="secondary"
            className="grow"
            label={t("common:back")}
            onPress={onBack}
          />
          <Button
            className="grow"
            label={t("preview.add", { count: content.topics.length })}
            onPress={() => onAdd(content)}
          />
        </>
      }
    >
      <TopicsPreview topics={content.topics} />
      {children}
    </Dialog>
  );
}
