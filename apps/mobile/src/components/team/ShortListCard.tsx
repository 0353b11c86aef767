import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../common/Card";
import { ListRow } from "../common/ListRow";

/** Shows a few rows first, so that a large team does not bury the other settings. */
export function ShortListCard({
  children,
}: {
  children: ReactNode[];
}): ReactNode {
  const { t } = useTranslation("account");
  const [shown, setShown] = useState(6);
  if (children.length === 0) return null;
  const count = Math.min(children.length - shown, 50);
  return (
    <ListCard>
      {children.slice(0, shown)}
      {count > 0 && (
        <ListRow
          icon={ChevronDown}
          tone="accent"
          title={t("team.showMore", { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </ListCard>
  );
}
