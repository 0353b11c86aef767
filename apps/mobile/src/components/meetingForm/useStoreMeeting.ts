import type { Editor } from "@minutewell/domain/change/editor";
import {
  createMeeting,
  editMeeting,
} from "@minutewell/domain/meeting/meetingCommands";
import {
  editBetween,
  type MeetingFormValues,
  timesOf,
} from "@minutewell/domain/meeting/meetingForm";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { hasRule } from "@minutewell/domain/series/occurrence";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { isSameRepeat } from "@minutewell/domain/series/repeatRule";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useCommand } from "../../hooks/useCommand";
import type { MeetingDetail } from "../../repositories/meetingRepository";
import { type Scope, useAskScope } from "../series/useAskScope";

/** Each gives nothing where the user cancelled, or has been told why it failed. */
export function useStoreMeeting(): {
  create(values: MeetingFormValues): Promise<string | undefined>;
  edit(
    saved: MeetingDetail,
    initial: MeetingFormValues,
    values: MeetingFormValues,
  ): Promise<unknown>;
} {
  const { t } = useTranslation("series");
  const { timeZone } = useFormats();
  const askScope = useAskScope();
  const run = useCommand();

  return {
    async create(values) {
      const { title, invitees, repeat } = values;
      const created = await run(async (editor) => {
        const times = timesOf(values, timeZone);
        const id = await createMeeting(editor, { title, invitees, ...times });
        if (repeat) await repeatMeeting(editor, id, repeat, timeZone);
        return id;
      });
      return created?.result;
    },

    async edit({ meeting: { id }, seriesView }, initial, values) {
      const { repeat } = values;
      const changes = editBetween(initial, values, timeZone);
      const editOne = (editor: Editor): Promise<void> =>
        editMeeting(editor, id, changes);
      if (!seriesView) {
        return run(async (editor) => {
          await editOne(editor);
          if (repeat) await repeatMeeting(editor, id, repeat, timeZone);
        });
      }

      const newRule = isSameRepeat(repeat, initial.repeat, values.date)
        ? undefined
        : repeat;
      let scope: Scope | null = "this";
      if (newRule !== undefined) {
        scope = "following";
      } else if (
        seriesView.reachesFollowing &&
        hasRule(seriesView.series) &&
        Object.values(changes).flat().some(Boolean)
      ) {
        scope = await askScope({
          title: t("scope.save"),
          body: t("scope.saveBody"),
        });
      }
      if (scope === "following") {
        return run((editor) =>
          editFollowing(editor, id, () => editOne(editor), newRule),
        );
      }
      return scope && run(editOne);
    },
  };
}
