import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useBottomInset } from "../../hooks/useBottomInset";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";
import { useDraft } from "../composer/useDraft";
import { UnloggedKpis } from "../kpis/logging/UnloggedKpis";
import { EndSummary } from "./EndSummary";
import { useEndSheet } from "./useEndSheet";

type Props = { position: TimerPosition; onShowKpis(): void; onClose(): void };

export function EndSheet({ position, onShowKpis, onClose }: Props): ReactNode {
  const { t } = useTranslation("minutes");
  const { meeting } = position;
  const { query, backdating, endAndSend, end } = useEndSheet(position);
  const hasDraft = useStore(
    useDraft(meeting.id),
    ({ text }) => text.trim() !== "",
  );

  const warnings = (
    <>
      {hasDraft && (
        <Banner
          icon={PencilLine}
          tone="amber"
          message={t("end.draft")}
          action={{ label: t("end.showDraft"), onPress: onClose }}
        />
      )}
      <UnloggedKpis
        meeting={meeting}
        onLog={() => {
          onShowKpis();
          onClose();
        }}
      />
      {backdating && (
        <Card>
          <SwitchRow
            title={t("end.atLastActivity")}
            caption={backdating.time}
            value={backdating.on}
            onChange={backdating.set}
          />
        </Card>
      )}
    </>
  );

  return (
    <Sheet label={t("end.title")} onClose={onClose}>
      <View className="flex-1">
        <Loaded query={query}>
          {(minutes) =>
            minutes && (
              <EndSummary
                minutes={minutes}
                warnings={warnings}
                onClose={onClose}
              />
            )
          }
        </Loaded>
      </View>
      <View
        className="border-t border-line bg-card"
        style={{ paddingBottom: useBottomInset() }}
      >
        <View className="gap-2.5 px-4 py-3">
          {endAndSend && (
            <Button icon={Send} label={t("end.andSend")} onPress={endAndSend} />
          )}
          <Button
            variant={endAndSend ? "secondary" : "primary"}
            label={t("end.withoutSending")}
            onPress={end}
          />
        </View>
      </View>
    </Sheet>
  );
}
