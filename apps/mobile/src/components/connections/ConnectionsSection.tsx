import {
  type ServiceName,
  serviceNames,
} from "@minutewell/domain/connection/serviceNames";
import {
  type ConnectionStatus,
  readConnectionsEndpoint,
} from "@minutewell/protocol/connection/connectionEndpoints";
import ExternalLink from "lucide-react-native/icons/external-link";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { usePorts } from "../../contexts/PortsContext";
import { useServerData } from "../../hooks/useServerData";
import { useShowFailure } from "../../hooks/useShowFailure";
import { ListCard } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { ConnectionRow } from "./ConnectionRow";
import { useLinkedTaskLists } from "./useLinkedTaskLists";

export function ConnectionsSection(): ReactNode {
  const { t } = useTranslation("connections");
  const { foreground, providerWindow } = usePorts();
  const showFailure = useShowFailure();
  const linked = useLinkedTaskLists();
  const { data, isError, refetch } = useServerData(
    readConnectionsEndpoint,
    linked,
  );
  const inBrowser = providerWindow.returnTo === "browser";
  // A phone comes back from the browser, where something may have been connected.
  useEffect(() => foreground.onReturn(() => refetch()), [foreground, refetch]);

  function statusOf(service: ServiceName): ConnectionStatus | undefined {
    if (data) return data.services[service];
    const isLinked = linked?.some((name) => name === service);
    return isLinked ? { state: "connected", address: null } : undefined;
  }

  return (
    <Section title={t("heading")}>
      <ListCard>
        {serviceNames.map((service) => (
          <ConnectionRow
            key={service}
            service={service}
            status={statusOf(service)}
            canChange={inBrowser}
            onChange={() => refetch()}
          />
        ))}
        {!inBrowser && data && (
          <ListRow
            role="link"
            icon={ExternalLink}
            tone="accent"
            title={t("manage")}
            onPress={() => Linking.openURL(data.settingsUrl).catch(showFailure)}
          />
        )}
      </ListCard>
      {isError && !data && (
        <Text variant="caption" tone="muted" className="pt-2">
          {t("unknown")}
        </Text>
      )}
    </Section>
  );
}
