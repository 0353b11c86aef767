import type { ServiceName } from "@minutewell/domain/connection/serviceNames";
import { isTaskProvider } from "@minutewell/domain/taskList/taskLinkSchema";
import { MINUTE } from "@minutewell/domain/time/duration";
import {
  beginConnectionEndpoint,
  connectEndpoint,
  disconnectEndpoint,
  syncConnectionEndpoint,
} from "@minutewell/protocol/connection/connectionEndpoints";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useAccount } from "../../session/WorkspaceContext";
import { showError, showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";

type Action = () => Promise<unknown>;

export function useConnectionActions(
  service: ServiceName,
  onChange: Action,
): Record<"connect" | "syncNow" | "disconnect", Action> {
  const { t } = useTranslation(["connections", "welcome"]);
  const { api } = useAccount();
  const { providerWindow } = usePorts();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const params = { service };
  const name = t(`services.${service}`);
  const kind = isTaskProvider(service) ? "tasks" : "calendar";

  async function connect(): Promise<void> {
    const prompt = await api.call(beginConnectionEndpoint, { params });
    const grant = await providerWindow.open(prompt);
    if (grant === "blocked") showError(t("welcome:windowBlocked"));
    if (typeof grant === "string") return;
    await api.call(connectEndpoint, { body: { ...grant, service } });
    showNotice(t(`${kind}.connected`, { name }));
  }

  async function syncNow(): Promise<void> {
    await api.call(syncConnectionEndpoint, { params, timeout: MINUTE });
    showNotice(t("synced", { name }));
  }

  async function disconnect(): Promise<void> {
    const isSure = await confirm({
      title: t("disconnectTitle", { name }),
      body: t(`${kind}.disconnectBody`),
      confirmLabel: t("disconnect"),
      destructive: true,
    });
    if (isSure) await api.call(disconnectEndpoint, { params });
  }

  const reported = (action: Action): Action => {
    return () => action().catch(showFailure).then(onChange);
  };
  return {
    connect: reported(connect),
    syncNow: reported(syncNow),
    disconnect: reported(disconnect),
  };
}
