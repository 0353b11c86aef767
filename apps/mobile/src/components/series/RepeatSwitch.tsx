import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";

type Props = {
  value: boolean;
  forNewTopics?: boolean;
  onChange(value: boolean): void;
};

export function RepeatSwitch({ forNewTopics, ...props }: Props): ReactNode {
  const { t } = useTranslation("series");
  return (
    <SwitchRow
      title={t("topic.repeat")}
      caption={forNewTopics ? t("topic.repeatNew") : undefined}
      leading={<Icon icon={Repeat} tone="muted" size={18} />}
      {...props}
    />
  );
}
