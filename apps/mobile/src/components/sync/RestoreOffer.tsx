import History from "lucide-react-native/icons/history";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useSyncStatus } from "../../session/useSyncStatus";
import { useAccount } from "../../session/WorkspaceContext";
import { Banner } from "../common/Banner";
import { Dialog } from "../common/Dialog";
import { DialogButtons } from "../common/DialogButtons";
import { Text } from "../common/Text";

/** After the server was restored from a backup: upload this user's newer work, or let it go. */
export function RestoreOffer(): ReactNode {
  const { t } = useTranslation("sync");
  const { sync } = useAccount();
  const showFailure = useShowFailure();
  const count = useSyncStatus((status) => status.total) ?? 0;
  const [open, setOpen] = useState(true);
  const answer = (upload: boolean): Promise<void> =>
    sync.answerOffer(upload).catch(showFailure);

  return (
    <>
      <Banner
        strip
        tone="amber"
        icon={History}
        message={t("restore.paused")}
        action={{ label: t("review"), onPress: () => setOpen(true) }}
      />
      {open && (
        <Dialog
          title={t("restore.title")}
          onClose={() => setOpen(false)}
          footer={
            <DialogButtons
              dismiss={{
                label: t("restore.discard"),
                onPress: () => answer(false),
              }}
              main={{ label: t("upload.confirm"), onPress: () => answer(true) }}
            />
          }
        >
          <Text tone="muted">{t("restore.body", { count })}</Text>
        </Dialog>
      )}
    </>
  );
}
