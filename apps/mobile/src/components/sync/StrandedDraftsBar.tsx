import PencilOff from "lucide-react-native/icons/pencil-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { Text } from "../common/Text";
import { UnsavedTextRow } from "./UnsavedTextRow";
import { useStrandedDrafts } from "./useStrandedDrafts";

/** Offers back what was being typed for a meeting that has since gone from this device. */
export function StrandedDraftsBar(): ReactNode {
  const { t } = useTranslation("sync");
  const showFailure = useShowFailure();
  const { drafts, discard } = useStrandedDrafts();
  const [reviewing, setReviewing] = useState(false);
  const close = (): void => setReviewing(false);
  const count = drafts.length;
  if (count === 0) return null;

  return (
    <>
      <Banner
        strip
        tone="amber"
        icon={PencilOff}
        message={t("stranded.count", { count })}
        action={{ label: t("review"), onPress: () => setReviewing(true) }}
      />
      {reviewing && (
        <Dialog
          title={t("refused.title")}
          onClose={close}
          footer={
            <Button
              variant="secondary"
              className="grow"
              label={t("stranded.discard", { count })}
              onPress={() => discard().then(close, showFailure)}
            />
          }
        >
          <Text tone="muted">{t("stranded.body", { count })}</Text>
          <ListCard>
            {drafts.map(({ name, kind, text }) => (
              <UnsavedTextRow
                key={name}
                text={text}
                caption={t(`stranded.${kind}`)}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}
