import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import type { Panel } from "../../navigation/panel";
import { Chip } from "../common/Chip";
import type { TouchableProps } from "../common/Touchable";

type Props = TouchableProps & {
  meeting: Meeting;
  panel: Pick<Panel, "name" | "readCount">;
};

export function PanelChip({
  meeting,
  panel: { name, readCount },
  ...props
}: Props): ReactNode {
  const { t } = useTranslation("live");
  const { data: count } = useRecords(
    ["panelCount", name, meeting.id],
    async (reader) => (await readCount?.(reader, meeting)) ?? 0,
  );
  return (
    <Chip
      label={[t(`panels.${name}`), count].filter(Boolean).join(" ")}
      {...props}
    />
  );
}
