import { zodResolver } from "@hookform/resolvers/zod";
import {
  type MeetingFormInput,
  type MeetingFormValues,
  meetingFormSchema,
  suggestWhen,
  whenOf,
} from "@minutewell/domain/meeting/meetingForm";
import { withChoices } from "@minutewell/domain/people/personChoices";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";

import { useFormats } from "../../contexts/FormatsContext";
import { useGoBack } from "../../hooks/useGoBack";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import type { MeetingDetail } from "../../repositories/meetingRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { type InviteeEntry, useInviteeEntry } from "../people/useInviteeEntry";
import { useStoreMeeting } from "./useStoreMeeting";

export type MeetingControl = Control<
  MeetingFormInput,
  unknown,
  MeetingFormValues
>;

const resolver = zodResolver(meetingFormSchema);

/** Edits `saved`, or makes a new meeting without it. */
export function useMeetingForm(saved: MeetingDetail | undefined): {
  control: MeetingControl;
  entry: InviteeEntry;
  save(): Promise<void>;
} {
  const navigation = useNavigation();
  const { clock, personId } = useWorkspace();
  const { timeZone } = useFormats();
  const goBack = useGoBack();
  const store = useStoreMeeting();
  const creatorId = saved?.meeting.creatorId ?? personId;

  const [initial] = useState<MeetingFormValues>(() => ({
    title: saved?.meeting.title ?? "",
    ...(saved
      ? whenOf(saved.meeting, timeZone)
      : suggestWhen(clock.now(), timeZone)),
    invitees: saved?.people.filter(({ id }) => id !== creatorId) ?? [],
    repeat: saved?.seriesView?.repeat ?? null,
  }));
  const form = useForm({ resolver, defaultValues: initial });
  const { control } = form;

  const invitees = useWatch({ control, name: "invitees" });
  const entry = useInviteeEntry(
    [creatorId, ...invitees.map(({ id }) => id)],
    (choices) => {
      const others = choices.filter(({ id }) => id !== creatorId);
      form.setValue(
        "invitees",
        withChoices(form.getValues("invitees"), others),
        {
          shouldDirty: true,
          shouldValidate: true,
        },
      );
      return true;
    },
  );
  const allowLeaving = useLeaveGuard(
    form.formState.isDirty || entry.text !== "",
  );

  async function create(values: MeetingFormValues): Promise<void> {
    const meetingId = await store.create(values);
    if (!meetingId) return;
    allowLeaving();
    navigation.dispatch(StackActions.replace("Meeting", { meetingId }));
  }

  async function edit(
    detail: MeetingDetail,
    values: MeetingFormValues,
  ): Promise<void> {
    if (!(await store.edit(detail, initial, values))) return;
    allowLeaving();
    goBack();
  }

  const { run: save } = useSingleFlight(async () => {
    // Whoever is still typed in the field is meant to be invited too.
    const understood = await entry.addTyped();
    await form.handleSubmit(async (values) => {
      if (!understood) return entry.inputRef.current?.focus();
      await (saved ? edit(saved, values) : create(values));
    })();
  });

  return { control, entry, save };
}
