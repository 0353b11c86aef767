import { kpiValueTypes } from "@minutewell/domain/kpi/kpiRules";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { FormField } from "../../common/FormField";
import { ListRow } from "../../common/ListRow";
import { Screen } from "../../common/Screen";
import { BackHeader } from "../../common/ScreenHeader";
import { Segments } from "../../common/Segments";
import { Text } from "../../common/Text";
import { numberKeypad } from "../numberKeypad";
import { RangesInWords } from "./RangesInWords";
import { type KpiFormOptions, useKpiForm } from "./useKpiForm";

type Props = KpiFormOptions & { title: string; typeLocked?: boolean };

export function KpiForm({ title, typeLocked, ...options }: Props): ReactNode {
  const { t } = useTranslation(["kpis", "common", "rules"]);
  const { form, set, submit } = useKpiForm(options);
  const { control, setFocus } = form;
  const typed = form.watch();

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<Button label={t("common:save")} onPress={submit} />}
    >
      <View className="gap-4 pt-1">
        <FormField
          control={control}
          name="name"
          label={t("form.name")}
          placeholder={t("form.namePlaceholder")}
          autoFocus={!options.initial.name}
          enterKeyHint="next"
          onSubmit={() => setFocus("yellowTarget")}
        />
        <View className="gap-1.5">
          <Text variant="label" tone="muted">
            {t("form.type")}
          </Text>
          {typeLocked && typed.valueType === options.initial.valueType ? (
            <Card>
              <ListRow
                icon={Lock}
                title={t(`types.${typed.valueType}`)}
                caption={t("rules:kpiTypeLocked")}
              />
            </Card>
          ) : (
            <Segments
              kind="radio"
              label={t("form.type")}
              options={kpiValueTypes.map((value) => ({
                value,
                label: t(`types.${value}`),
              }))}
              value={typed.valueType}
              onChange={(value) => set("valueType", value)}
            />
          )}
        </View>
        {typed.valueType === "amount" && (
          <FormField
            control={control}
            name="currency"
            label={t("form.currency")}
            hint={t("form.currencyHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={(text) => set("currency", text)}
          />
        )}
        <View className="gap-1.5">
          <Text aria-hidden variant="label" tone="muted">
            {t("form.direction")}
          </Text>
          <Segments
            kind="radio"
            label={t("form.direction")}
            options={[
              { value: true, label: t("form.higher") },
              { value: false, label: t("form.lower") },
            ]}
            value={typed.higherIsBetter}
            onChange={(value) => set("higherIsBetter", value)}
          />
        </View>
        <View className="flex-row flex-wrap gap-3">
          {(["yellowTarget", "greenTarget"] as const).map((name, place) => (
            <FormField
              key={name}
              {...numberKeypad}
              control={control}
              name={name}
              label={t(`form.${name}`)}
              className="min-w-[8rem] flex-1"
              enterKeyHint={place === 0 ? "next" : "done"}
              onChangeText={(text) => set(name, text)}
              onSubmit={place === 0 ? () => setFocus("greenTarget") : submit}
            />
          ))}
        </View>
        <RangesInWords typed={typed} />
      </View>
    </Screen>
  );
}
