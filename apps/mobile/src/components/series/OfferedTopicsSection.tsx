import {
  readOfferedTopics,
  takeOfferedTopic,
} from "@minutewell/domain/carryOver/offeredTopics";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { ListCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { useOccurrenceRead } from "./useOccurrenceRead";

export function OfferedTopicsSection({
  meetingId,
}: {
  meetingId: string;
}): ReactNode {
  const { t } = useTranslation("series");
  const run = useCommand();
  const topics = useOccurrenceRead(
    "offeredTopics",
    meetingId,
    readOfferedTopics,
  );
  if (!topics?.length) return null;

  return (
    <Section title={t("offered.title")}>
      <ListCard>
        {topics.map(({ id, title, parked, plannedMinutes }) => (
          <ListRow
            key={id}
            title={title}
            caption={t(parked ? "offered.parked" : "offered.unreached", {
              count: plannedMinutes,
            })}
            aria-label={t("offered.add", { title })}
            trailing={<Icon icon={Plus} tone="accent" />}
            onPress={() =>
              run((editor) => takeOfferedTopic(editor, meetingId, id))
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
