import { zodResolver } from "@hookform/resolvers/zod";
import { editTopic } from "@minutewell/domain/agenda/agendaCommands";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { topicFormSchema } from "@minutewell/domain/agenda/topicForm";
import { changedFields } from "@minutewell/domain/change/changedFields";
import { setTopicRepeats } from "@minutewell/domain/series/standingAgenda";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useSubmit } from "../../hooks/useSubmit";
import { Card } from "../common/Card";
import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";
import { RepeatSwitch } from "../series/RepeatSwitch";
import { topicRepeats, useSeriesView } from "../series/useSeriesView";
import { LengthChips } from "./LengthChips";

const resolver = zodResolver(topicFormSchema);

type Props = { topic: AgendaTopic; onClose(): void };

export function TopicDialog({ topic, onClose }: Props): ReactNode {
  const { t } = useTranslation("agenda");
  const run = useCommand();
  const form = useForm({
    resolver,
    defaultValues: {
      title: topic.title,
      plannedMinutes: String(topic.plannedMinutes),
    },
  });
  const { control, formState, setValue } = form;
  const { data: view } = useSeriesView(topic.meetingId);
  const [switched, setSwitched] = useState(false);
  const repeats = topicRepeats(topic, view) !== switched;
  const minutes = useWatch({ control, name: "plannedMinutes" });

  const save = useSubmit(form, async (values) => {
    const changes = changedFields(topic, values) ?? {};
    const stored = await run(async (editor) => {
      await editTopic(editor, topic.id, changes);
      if (switched) await setTopicRepeats(editor, topic.id, repeats);
    });
    if (stored) onClose();
  });

  return (
    <FormDialog
      title={t("topic.edit")}
      dirty={formState.isDirty || switched}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="title"
        label={t("topic.title")}
        autoComplete="off"
        autoFocus
        onSubmit={save}
      />
      <FormField
        control={control}
        name="plannedMinutes"
        label={t("topic.minutes")}
        className="-mb-3"
        autoComplete="off"
        inputMode="numeric"
        selectTextOnFocus
        onSubmit={save}
      />
      <LengthChips
        lengths={[5, 10, 15, 30]}
        value={Number(minutes)}
        onChange={(length) =>
          setValue("plannedMinutes", String(length), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      {view?.reachesFollowing && (
        <Card>
          <RepeatSwitch
            value={repeats}
            onChange={() => setSwitched(!switched)}
          />
        </Card>
      )}
    </FormDialog>
  );
}
