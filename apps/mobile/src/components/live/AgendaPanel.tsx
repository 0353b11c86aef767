import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { bringTopicBack, parkTopic } from "@minutewell/domain/timer/parkTopic";
import CircleParking from "lucide-react-native/icons/circle-parking";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import type { PanelProps } from "../../navigation/panel";
import { AddTopicRow } from "../agenda/AddTopicRow";
import { TopicDialog } from "../agenda/TopicDialog";
import { useTopicMenu } from "../agenda/useTopicMenu";
import { ListCard } from "../common/Card";
import { Menu } from "../common/Menu";
import { Section } from "../common/Section";
import { OfferedTopicsSection } from "../series/OfferedTopicsSection";
import { LiveTopicRow } from "./LiveTopicRow";

export function AgendaPanel({ meeting, position }: PanelProps): ReactNode {
  const { t } = useTranslation("live");
  const run = useCommand();
  const [inMenu, setInMenu] = useState<AgendaTopic>();
  const [edited, setEdited] = useState<AgendaTopic>();
  const menuOf = useTopicMenu(position.agenda, setEdited);

  function park({ id }: AgendaTopic): Promise<unknown> {
    return run((editor) => parkTopic(editor, id), {
      message: t("parking.parked"),
      undo: (parked) => (editor) => bringTopicBack(editor, id, parked),
    });
  }

  return (
    <Section title={t("panels.agenda")}>
      <ListCard>
        {position.agenda.map((topic) => (
          <LiveTopicRow
            key={topic.id}
            topic={topic}
            current={topic.id === position.timer.topicId}
            onMenu={setInMenu}
          />
        ))}
        <AddTopicRow meetingId={meeting.id} />
      </ListCard>
      <OfferedTopicsSection meetingId={meeting.id} />
      {inMenu && (
        <Menu
          title={inMenu.title}
          items={[
            {
              label: t("parking.park"),
              icon: CircleParking,
              onPress: () => park(inMenu),
            },
            ...menuOf(inMenu),
          ]}
          onClose={() => setInMenu(undefined)}
        />
      )}
      {edited && (
        <TopicDialog topic={edited} onClose={() => setEdited(undefined)} />
      )}
    </Section>
  );
}
