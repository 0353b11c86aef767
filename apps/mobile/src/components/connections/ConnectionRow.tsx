import type { ServiceName } from "@minutewell/domain/connection/serviceNames";
import { isTaskProvider } from "@minutewell/domain/taskList/taskLinkSchema";
import type { ConnectionStatus } from "@minutewell/protocol/connection/connectionEndpoints";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ListChecks from "lucide-react-native/icons/list-checks";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { MenuButton } from "../common/Menu";
import { useConnectionActions } from "./useConnectionActions";

type Props = {
  service: ServiceName;
  /** Missing until the server has said. */
  status: ConnectionStatus | undefined;
  canChange: boolean;
  onChange(): Promise<unknown>;
};

export function ConnectionRow({
  service,
  status,
  canChange,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation("connections");
  const { connect, syncNow, disconnect } = useConnectionActions(
    service,
    onChange,
  );
  const name = t(`services.${service}`);
  const kind = isTaskProvider(service) ? "tasks" : "calendar";
  const { state, address } = status ?? {};
  const isLost = state === "needsReconnecting";
  const canConnect = canChange && state === "disconnected";
  const hasMenu = canChange && state && !canConnect && state !== "notOffered";
  const caption =
    state && !canConnect
      ? [t(`states.${state}`), address].filter(Boolean).join("\n")
      : t(`${kind}.purpose`);

  return (
    <>
      <ListRow
        icon={kind === "tasks" ? ListChecks : CalendarDays}
        title={name}
        caption={caption}
        trailing={
          <>
            {canConnect && (
              <Button
                variant="link"
                label={t("connect")}
                aria-label={t("connectNamed", { name })}
                onPress={connect}
              />
            )}
            {hasMenu && (
              <MenuButton
                title={name}
                items={[
                  !isLost && {
                    label: t("syncNow"),
                    icon: RefreshCw,
                    onPress: syncNow,
                  },
                  {
                    label: t("disconnect"),
                    icon: Unplug,
                    destructive: true,
                    onPress: disconnect,
                  },
                ]}
              />
            )}
          </>
        }
      />
      {isLost && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          className="mx-3.5 mb-3"
          message={t(canChange ? "lost" : "lostOnPhone", { name })}
          action={
            canChange ? { label: t("reconnect"), onPress: connect } : undefined
          }
        />
      )}
    </>
  );
}
