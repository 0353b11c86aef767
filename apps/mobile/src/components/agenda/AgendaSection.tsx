import { planOf } from "@minutewell/domain/agenda/agenda";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";

import { useReadOnly } from "../../session/useSyncStatus";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { AddTopicRow } from "./AddTopicRow";
import { PlanBar } from "./PlanBar";
import { AgendaSources } from "./sources/AgendaSources";
import { TopicList } from "./TopicList";

type Props = {
  meeting: Meeting;
  topics: AgendaTopic[];
  scrollRef: AnimatedRef<ScrollView>;
};

export function AgendaSection({
  meeting,
  topics,
  scrollRef,
}: Props): ReactNode {
  const { t } = useTranslation("agenda");
  const readOnly = useReadOnly();
  const plan = planOf(meeting, topics);

  return (
    <Section
      title={t("heading")}
      trailing={
        <View role="status" className="max-w-full">
          {plan.over > 0 ? (
            <Badge
              tone="amber"
              icon={TriangleAlert}
              label={t("plan.over", plan)}
            />
          ) : (
            <Badge label={t("plan.fits", plan)} />
          )}
        </View>
      }
    >
      <PlanBar topics={topics} plan={plan} />
      <Card>
        {topics.length > 0 && (
          <TopicList topics={topics} scrollRef={scrollRef} />
        )}
        <AddTopicRow meetingId={meeting.id} />
      </Card>
      {meeting.status !== "ended" && !readOnly && (
        <AgendaSources
          meeting={meeting}
          freeMinutes={plan.scheduled - plan.planned}
        />
      )}
    </Section>
  );
}
