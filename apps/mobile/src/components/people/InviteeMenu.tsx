import {
  invitePeople,
  removeInvitee,
} from "@minutewell/domain/meeting/invitees";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { canCorrect } from "@minutewell/domain/people/personCommands";
import type { Person } from "@minutewell/domain/people/personSchema";
import Pencil from "lucide-react-native/icons/pencil";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { MenuButton } from "../common/Menu";
import { GuestDialog } from "./GuestDialog";
import { useIsMe } from "./useIsMe";

type Props = { meeting: Meeting; person: Person };

/** Corrects a guest or removes someone from this one meeting, as far as the user may. */
export function InviteeMenu({ meeting, person }: Props): ReactNode {
  const { t } = useTranslation(["people", "common"]);
  const [editing, setEditing] = useState(false);
  const isMe = useIsMe();
  const run = useCommand();

  const items = [
    canCorrect(person, isMe) && {
      label: t("guest.title"),
      icon: Pencil,
      onPress: () => setEditing(true),
    },
    isMe(meeting.creatorId) &&
      !isMe(person.id) && {
        label: t("common:remove"),
        icon: UserMinus,
        destructive: true,
        onPress: () =>
          run((editor) => removeInvitee(editor, meeting.id, person.id), {
            message: t("removed", { name: person.name }),
            undo: () => (editor) => invitePeople(editor, meeting.id, [person]),
          }),
      },
  ];

  return (
    <>
      {items.some(Boolean) && <MenuButton title={person.name} items={items} />}
      {editing && (
        <GuestDialog guest={person} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
