import { plannedTotal } from "@minutewell/domain/agenda/agenda";
import {
  type EarlierAgenda,
  readEarlierAgendas,
} from "@minutewell/domain/agendaSources/earlierAgendas";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { useRecords } from "../../../hooks/useRecords";
import { Button } from "../../common/Button";
import { ListCard } from "../../common/Card";
import { Dialog } from "../../common/Dialog";
import { Icon } from "../../common/Icon";
import { ListRow } from "../../common/ListRow";
import { Loaded } from "../../common/Loaded";
import { Text } from "../../common/Text";
import { PreviewDialog, type SourceActions } from "./PreviewDialog";

const FIRST_PAGE = 30;

export function CopyAgendaDialog({
  meeting: { id, startAt },
  ...actions
}: SourceActions & { meeting: Meeting }): ReactNode {
  const { t } = useTranslation("agenda");
  const { weekdayDate } = useFormats();
  const [chosen, setChosen] = useState<EarlierAgenda>();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useRecords(
    ["earlierAgendas", id, startAt, limit],
    (reader) => readEarlierAgendas(reader, { id, startAt }, limit),
    { keepPrevious: true },
  );

  function renderRow(agenda: EarlierAgenda): ReactNode {
    const { meeting, topics } = agenda;
    const summary = t("preview.summary", {
      count: topics.length,
      minutes: plannedTotal(topics),
    });
    return (
      <ListRow
        key={meeting.id}
        title={meeting.title}
        caption={`${weekdayDate(meeting.startAt)} · ${summary}`}
        trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
        onPress={() => setChosen(agenda)}
      />
    );
  }

  if (chosen) {
    return (
      <PreviewDialog
        title={chosen.meeting.title}
        content={chosen}
        onBack={() => setChosen(undefined)}
        {...actions}
      />
    );
  }
  return (
    <Dialog title={t("copy.title")} onClose={actions.onClose}>
      <Loaded query={query}>
        {({ agendas, hasMore }) => (
          <>
            {agendas.length > 0 ? (
              <ListCard>{agendas.map(renderRow)}</ListCard>
            ) : (
              <Text tone="muted">
                {t(hasMore ? "copy.noneRecent" : "copy.none")}
              </Text>
            )}
            {hasMore && (
              <Button
                variant="link"
                label={t("copy.older")}
                onPress={() => setLimit(2 * limit)}
              />
            )}
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
