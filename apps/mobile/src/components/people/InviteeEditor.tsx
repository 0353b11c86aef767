import type { Editor } from "@minutewell/domain/change/editor";
import { invitePeople } from "@minutewell/domain/meeting/invitees";
import type { ReactNode } from "react";

import { useCommand } from "../../hooks/useCommand";
import { useRecords } from "../../hooks/useRecords";
import { readMeetingPeople } from "../../repositories/meetingRepository";
import { InviteeField } from "./InviteeField";
import { useInviteeEntry } from "./useInviteeEntry";

type Props = {
  meetingId: string;
  label?: string;
  /** Stored together with the invitation. */
  onInvited?(editor: Editor, personIds: string[]): Promise<unknown>;
};

/** An "Invitees" field that invites to this one meeting at once. */
export function InviteeEditor({
  meetingId,
  label,
  onInvited,
}: Props): ReactNode {
  const run = useCommand();
  const { data: people = [] } = useRecords(
    ["meetingPeople", meetingId],
    (reader) => readMeetingPeople(reader, meetingId),
  );
  const entry = useInviteeEntry(
    people.map(({ id }) => id),
    async (choices) => {
      const stored = await run(async (editor) => {
        const personIds = await invitePeople(editor, meetingId, choices);
        await onInvited?.(editor, personIds);
      });
      return stored !== null;
    },
  );
  return <InviteeField entry={entry} label={label} />;
}
