import {
  lacksMinutes,
  lastActivityOf,
  type RecipientState,
} from "@minutewell/domain/minutes/mailing";
import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Mail from "lucide-react-native/icons/mail";
import MailCheck from "lucide-react-native/icons/mail-check";
import MailWarning from "lucide-react-native/icons/mail-warning";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Send from "lucide-react-native/icons/send";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import type { StatusTone } from "../common/tones";
import { type Stage, useDelivery } from "./useDelivery";

const marks: Record<Stage, { icon: LucideIcon; tone: StatusTone }> = {
  held: { icon: CloudOff, tone: "amber" },
  sending: { icon: Send, tone: "accent" },
  nobody: { icon: Mail, tone: "muted" },
  unsent: { icon: Mail, tone: "muted" },
  lacking: { icon: MailWarning, tone: "red" },
  changed: { icon: PencilLine, tone: "amber" },
  sent: { icon: MailCheck, tone: "green" },
};

const tones: Record<RecipientState["status"], StatusTone> = {
  unsent: "muted",
  sending: "accent",
  sent: "green",
  failed: "red",
  refused: "red",
};

/** Who has the minutes. Those whom a mailing missed are always listed, the rest on a tap. */
export function DeliveryCard({ minutes }: { minutes: Minutes }): ReactNode {
  const { t } = useTranslation("mail");
  const { weekdayDate, time } = useFormats();
  const { stage, recipients, actions } = useDelivery(minutes);
  const [open, setOpen] = useState(false);
  const { mailing } = minutes.meeting;
  const missed = stage === "lacking" ? recipients.filter(lacksMinutes) : [];
  const at = mailing && lastActivityOf(mailing);
  const facts = {
    count: missed.length || recipients.length,
    when: at && `${weekdayDate(at)} · ${time(at)}`,
  };

  return (
    <ListCard className="mt-2" aria-live="polite">
      <ListRow
        title={t(`delivery.${stage}.title`, facts)}
        caption={
          missed.some(({ status }) => status === "refused")
            ? t("delivery.checkAddress")
            : t(`delivery.${stage}.caption`, facts)
        }
        leading={<Icon {...marks[stage]} />}
        {...(recipients.length > 0 && {
          "aria-expanded": open,
          onPress: () => setOpen(!open),
          trailing: <Icon icon={open ? ChevronUp : ChevronDown} tone="muted" />,
        })}
      />
      {(open ? recipients : missed).map(({ name, email, status }) => (
        <ListRow
          key={email}
          title={name}
          caption={email}
          trailing={
            <Badge
              label={t(`delivery.status.${status}`)}
              tone={tones[status]}
            />
          }
        />
      ))}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5 p-3">
          {actions.map(({ name, run }, place) => (
            <Button
              key={name}
              className="max-w-full grow"
              variant={place === 0 ? "primary" : "secondary"}
              label={t(`delivery.actions.${name}`)}
              onPress={run}
            />
          ))}
        </View>
      )}
    </ListCard>
  );
}
