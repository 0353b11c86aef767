import {
  choiceKey,
  withChoices,
} from "@minutewell/domain/people/personChoices";
import {
  canCorrect,
  type PersonChoice,
} from "@minutewell/domain/people/personCommands";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import { memo, type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MeetingDetail } from "../../repositories/meetingRepository";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { GuestDialog } from "../people/GuestDialog";
import { nameOf, PersonRow } from "../people/PersonRow";
import { useIsMe } from "../people/useIsMe";
import { usePeople } from "../people/usePerson";
import type { MeetingControl } from "./useMeetingForm";

const LATEST_SHOWN = 30;

type Props = { control: MeetingControl; saved: MeetingDetail | undefined };

// Memoised, as there may be hundreds of rows under a field that is being typed in.
export const ChosenInvitees = memo(function ChosenInvitees({
  control,
  saved,
}: Props): ReactNode {
  const { t } = useTranslation("people");
  const { field, fieldState } = useController({ control, name: "invitees" });
  const [edited, setEdited] = useState<PersonChoice>();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? field.value : field.value.slice(-LATEST_SHOWN);
  const isMe = useIsMe();
  const people = usePeople(shown.map(({ id }) => id));
  const isCreator = !saved || isMe(saved.meeting.creatorId);

  function replace(old: PersonChoice, ...next: PersonChoice[]): void {
    const choices = field.value.flatMap((each) =>
      choiceKey(each) === choiceKey(old) ? next : each,
    );
    field.onChange(withChoices([], choices));
  }

  function actionsFor(choice: PersonChoice): ReactNode {
    const person = people.find(({ id }) => id === choice.id);
    const name = nameOf(choice);
    return (
      <View className="-mr-2.5 flex-row">
        {(!choice.id || (person && canCorrect(person, isMe))) && (
          <IconButton
            icon={Pencil}
            tone="muted"
            small
            label={t("editNamed", { name })}
            onPress={() => setEdited(choice)}
          />
        )}
        {(isCreator || !saved.people.some(({ id }) => id === choice.id)) && (
          <IconButton
            icon={X}
            tone="muted"
            small
            label={t("removeNamed", { name })}
            onPress={() => replace(choice)}
          />
        )}
      </View>
    );
  }

  if (field.value.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text role="status" variant="label" tone="muted">
        {t("invited")} · {field.value.length}
      </Text>
      <FieldError error={fieldState.error?.message} />
      {shown.length < field.value.length && (
        <Button
          variant="link"
          className="self-start"
          label={t("showAll")}
          onPress={() => setShowsAll(true)}
        />
      )}
      <ListCard role="group" aria-label={t("invited")}>
        {shown.map((choice) => (
          <PersonRow
            key={choiceKey(choice)}
            person={choice}
            trailing={actionsFor(choice)}
          />
        ))}
      </ListCard>
      {edited && (
        <GuestDialog
          guest={edited}
          onCorrected={(guest) => replace(edited, guest)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </View>
  );
});
