import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { showNotice } from "../../toast/toast";

/** Offers a new version, and never reloads unasked: a meeting may be running. */
export function UpdateNotice(): null {
  const { appUpdates } = usePorts();
  const { t } = useTranslation();
  useEffect(() => {
    appUpdates?.watch((apply) =>
      showNotice(t("update.ready"), {
        label: t("update.apply"),
        onPress: apply,
      }),
    );
  }, [appUpdates, t]);
  return null;
}
