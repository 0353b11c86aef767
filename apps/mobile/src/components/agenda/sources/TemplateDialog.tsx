import {
  type Template,
  templates,
} from "@minutewell/domain/agendaSources/templates";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Flag from "lucide-react-native/icons/flag";
import Funnel from "lucide-react-native/icons/funnel";
import Gauge from "lucide-react-native/icons/gauge";
import Users from "lucide-react-native/icons/users";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../common/Card";
import { Dialog } from "../../common/Dialog";
import { Icon } from "../../common/Icon";
import { ListRow } from "../../common/ListRow";
import { TemplatePreview } from "./TemplatePreview";

const icons = {
  scorecard: Gauge,
  pipeline: Funnel,
  project: Flag,
  oneToOne: Users,
};

type Props = Omit<
  ComponentProps<typeof TemplatePreview>,
  "template" | "onBack"
>;

export function TemplateDialog(props: Props): ReactNode {
  const { t } = useTranslation("agenda");
  const [chosen, setChosen] = useState<Template>();

  if (chosen) {
    return (
      <TemplatePreview
        {...props}
        template={chosen}
        onBack={() => setChosen(undefined)}
      />
    );
  }
  return (
    <Dialog title={t("template.title")} onClose={props.onClose}>
      <ListCard>
        {templates.map((template) => (
          <ListRow
            key={template.key}
            icon={icons[template.key]}
            title={t(`template.names.${template.key}`)}
            caption={t(`template.purposes.${template.key}`)}
            trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
            onPress={() => setChosen(template)}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}
