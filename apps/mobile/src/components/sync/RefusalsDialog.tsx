import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useAccount } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { Loaded } from "../common/Loaded";
import { Text } from "../common/Text";
import { UnsavedTextRow } from "./UnsavedTextRow";

const SHOWN_AT_ONCE = 50;

/** Changes that the server would not take, with their text to copy. */
export function RefusalsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(["sync", "rules"]);
  const { sync } = useAccount();
  const showFailure = useShowFailure();
  const refusals = useQuery({
    queryKey: ["refusals"],
    queryFn: () => sync.readRefusals(SHOWN_AT_ONCE),
    gcTime: 0,
  });
  const dismiss = (): Promise<void> =>
    sync
      .dismissRefusals(refusals.data?.map(({ id }) => id) ?? [])
      .then(onClose, showFailure);

  return (
    <Dialog
      title={t("refused.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          className="grow"
          label={t("refused.dismiss")}
          onPress={dismiss}
        />
      }
    >
      <Text tone="muted">{t("refused.body")}</Text>
      <Loaded query={refusals}>
        {(shown) => (
          <ListCard>
            {shown.map(({ id, code, texts }) => (
              <UnsavedTextRow
                key={id}
                text={texts.join("\n")}
                caption={t(`rules:${code}`)}
              />
            ))}
          </ListCard>
        )}
      </Loaded>
    </Dialog>
  );
}
