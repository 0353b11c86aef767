import { setAttendance } from "@minutewell/domain/attendance/attendance";
import type { Invitee } from "@minutewell/domain/meeting/invitees";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { CheckRow } from "../common/CheckRow";
import { Section } from "../common/Section";
import { InviteeMenu } from "./InviteeMenu";

type Props = {
  meeting: Meeting;
  invitees: Invitee[];
  /** In place of the count of those present. */
  title?: string;
  /** Shown for someone without an address. */
  noAddress?: string;
};

export function AttendanceSection({
  meeting,
  invitees,
  title,
  noAddress,
}: Props): ReactNode {
  const { t } = useTranslation("live");
  const run = useCommand();
  const absentIds = invitees.flatMap(({ participant, person }) =>
    participant.attended ? [] : person.id,
  );
  const total = invitees.length;

  function mark(personIds: string[], attended: boolean): Promise<unknown> {
    return run((editor) =>
      setAttendance(editor, meeting.id, personIds, attended),
    );
  }

  return (
    <Section
      title={
        title ??
        t("people.heading", { present: total - absentIds.length, total })
      }
      trailing={
        absentIds.length > 0 && (
          <Button
            variant="link"
            className="-my-0.5"
            label={t("people.everyone")}
            onPress={() => mark(absentIds, true)}
          />
        )
      }
    >
      <ListCard>
        {invitees.map(({ participant, person }) => (
          <View key={person.id} className="flex-row items-center">
            <View className="flex-1">
              <CheckRow
                title={person.name}
                caption={person.email ?? noAddress}
                checked={participant.attended}
                onChange={(attended) => mark([person.id], attended)}
              />
            </View>
            <InviteeMenu meeting={meeting} person={person} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
