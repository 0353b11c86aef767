import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import { setNoteParked } from "@minutewell/domain/note/noteCommands";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import { bringTopicBack } from "@minutewell/domain/timer/parkTopic";
import CircleParking from "lucide-react-native/icons/circle-parking";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useRecords } from "../../hooks/useRecords";
import type { PanelProps } from "../../navigation/panel";
import { readParked } from "../../repositories/liveRepository";
import { BringBackButton } from "../agenda/BringBackButton";
import { ListCard } from "../common/Card";
import { FoundMark } from "../common/FoundMark";
import { ListRow } from "../common/ListRow";
import { Loaded } from "../common/Loaded";
import { PanelHint } from "../common/PanelHint";
import { Section } from "../common/Section";
import { excerptOf } from "../notes/excerptOf";

export function ParkingPanel({ meeting }: PanelProps): ReactNode {
  const { t } = useTranslation("live");
  const query = useRecords(["parked", meeting.id], (reader) =>
    readParked(reader, meeting.id),
  );
  return (
    <Section title={t("panels.parking")}>
      <Loaded query={query}>
        {(parked) =>
          parked.length === 0 ? (
            <PanelHint text={t("parking.empty")} />
          ) : (
            <ListCard>
              {parked.map((each) => (
                <Fragment key={each.id}>
                  <ParkedRow parked={each} />
                  <FoundMark id={each.id} />
                </Fragment>
              ))}
            </ListCard>
          )
        }
      </Loaded>
    </Section>
  );
}

function ParkedRow({ parked }: { parked: AgendaTopic | NoteBlock }): ReactNode {
  const { t } = useTranslation("sync");
  const run = useCommand();
  const isTopic = "title" in parked;
  const text = isTopic ? parked.title : parked.body;
  const title = text === UNREADABLE_BODY ? t("unreadable") : text;
  return (
    <ListRow
      icon={isTopic ? CircleParking : StickyNote}
      title={title}
      trailing={
        <BringBackButton
          title={isTopic ? title : excerptOf({ body: title })}
          onPress={() =>
            run((editor) =>
              isTopic
                ? bringTopicBack(editor, parked.id)
                : setNoteParked(editor, parked.id, false),
            )
          }
        />
      }
    />
  );
}
