import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpenDetail } from "../../navigation/ListPaneContext";
import { IconButton } from "./IconButton";

export function SearchButton(): ReactNode {
  const { t } = useTranslation("search");
  const open = useOpenDetail();
  return (
    <IconButton
      icon={Search}
      label={t("title")}
      onPress={() => open("Search", undefined)}
    />
  );
}
