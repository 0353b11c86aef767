import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { CloseButton } from "../common/CloseButton";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { Overlay } from "../common/Overlay";
import { Text } from "../common/Text";
import { useAttachmentUri } from "./useAttachmentUri";
import { useShareItem } from "./useShareItem";
import { ZoomablePhoto } from "./ZoomablePhoto";

type Props = {
  photo: Attachment;
  photos: Attachment[];
  onShow(id: string): void;
  onClose(): void;
};

export function PhotoViewer({
  photo,
  photos,
  onShow,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(["attachments", "common"]);
  const share = useShareItem(photo);
  const place = photos.indexOf(photo);
  const total = photos.length;
  const step = (by: number): void =>
    onShow((photos.at((place + by) % total) ?? photo).id);

  function sharePhoto(): void {
    // On iOS an overlay stays above the system's share sheet.
    if (Platform.OS === "ios") onClose();
    share.onPress();
  }

  return (
    <Overlay label={photo.fileName} onClose={onClose} className="p-2">
      <Card className="flex-1">
        <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
          <Text variant="strong" level={2} numberOfLines={2} className="flex-1">
            {photo.fileName}
          </Text>
          <IconButton tone="muted" {...share} onPress={sharePhoto} />
          <CloseButton onPress={onClose} />
        </View>
        <View className="flex-1 justify-center overflow-hidden bg-sunken">
          <Picture key={photo.id} photo={photo} onStep={step} />
        </View>
        {total > 1 && (
          <View className="flex-row items-center justify-center gap-4 py-1.5">
            <IconButton
              icon={ChevronLeft}
              label={t("photo.previous")}
              onPress={() => step(-1)}
            />
            <Text tone="muted" tabular>
              {t("photo.position", { number: place + 1, total })}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t("photo.next")}
              onPress={() => step(1)}
            />
          </View>
        )}
      </Card>
    </Overlay>
  );
}

function Picture({
  photo,
  onStep,
}: {
  photo: Attachment;
  onStep(by: number): void;
}): ReactNode {
  const { t } = useTranslation(["attachments", "common"]);
  const query = useAttachmentUri(photo);
  if (query.isError) {
    return (
      <EmptyState
        icon={ImageOff}
        title={t("photo.failedTitle")}
        body={t("photo.failedBody")}
      >
        <Button
          variant="secondary"
          label={t("common:retry")}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <Loaded query={query}>
      {(uri) =>
        uri ? (
          <ZoomablePhoto uri={uri} name={photo.fileName} onSwipe={onStep} />
        ) : (
          <Text tone="muted" className="text-center">
            {t("status.notUploaded")}
          </Text>
        )
      }
    </Loaded>
  );
}
