import { parseAgenda } from "@minutewell/domain/agenda/parseAgenda";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "../../common/FormDialog";
import { TextField } from "../../common/TextField";
import { useProblemText } from "../useProblemText";
import type { SourceActions } from "./PreviewDialog";
import { TopicsPreview } from "./TopicsPreview";

export function PasteAgendaDialog({
  onAdd,
  onClose,
}: SourceActions): ReactNode {
  const { t } = useTranslation("agenda");
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const { topics, problem } = parseAgenda(text);
  const error = useProblemText(text, problem);
  const dirty = text.trim() !== "";

  return (
    <FormDialog
      title={t("paste.title")}
      dirty={dirty}
      submitLabel={t("preview.add", { count: topics.length })}
      onSubmit={() => (problem ? setTried(true) : onAdd({ topics }))}
      onClose={onClose}
    >
      <TextField
        label={t("paste.field")}
        placeholder={t("paste.example")}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 120 }}
        autoFocus
        value={text}
        error={dirty || tried ? error : undefined}
        onChangeText={setText}
      />
      {topics.length > 0 && <TopicsPreview topics={topics} />}
    </FormDialog>
  );
}
