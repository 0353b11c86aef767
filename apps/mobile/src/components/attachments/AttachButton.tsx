import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import MicOff from "lucide-react-native/icons/mic-off";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { usePorts } from "../../contexts/PortsContext";
import { useReadOnly } from "../../session/useSyncStatus";
import { showNotice } from "../../toast/toast";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Menu } from "../common/Menu";
import { Text } from "../common/Text";
import { useAttach } from "./useAttach";
import { useRecordItem } from "./useRecordItem";

type Props = {
  meeting: Meeting;
  /** A link in words rather than the paperclip. */
  worded?: boolean;
};

export function AttachButton({ meeting, worded }: Props): ReactNode {
  const { t } = useTranslation("attachments");
  const [open, setOpen] = useState(false);
  const control = {
    disabled: useReadOnly(),
    onPress() {
      Keyboard.dismiss();
      setOpen(true);
    },
  };
  return (
    <>
      {worded ? (
        <Button variant="link" label={t("add")} {...control} />
      ) : (
        <IconButton
          icon={Paperclip}
          tone="muted"
          label={t("attach")}
          className="-mx-2.5 mb-0.5"
          {...control}
        />
      )}
      {open && <AttachMenu meeting={meeting} onClose={() => setOpen(false)} />}
    </>
  );
}

function AttachMenu({
  meeting,
  onClose,
}: {
  meeting: Meeting;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation("attachments");
  const { notifier, pickers } = usePorts();
  const attach = useAttach();
  const record = useRecordItem(meeting);
  const settings = notifier.openSettings
    ? { label: t("openSettings"), onPress: notifier.openSettings }
    : undefined;

  const takePhoto: typeof pickers.choosePhotos = async () => {
    const taken = (await pickers.takePhoto?.()) ?? [];
    if (taken !== "denied") return taken;
    showNotice(t("photo.cameraDenied"), settings);
    return [];
  };

  return (
    <Menu
      title={t("attach")}
      onClose={onClose}
      items={[
        pickers.takePhoto !== null && {
          label: t("takePhoto"),
          icon: Camera,
          onPress: () => attach(meeting.id, "photo", takePhoto),
        },
        {
          label: t("choosePhotos"),
          icon: Images,
          onPress: () => attach(meeting.id, "photo", pickers.choosePhotos),
        },
        {
          label: t("chooseFiles"),
          icon: FileText,
          onPress: () => attach(meeting.id, "file", pickers.chooseFiles),
        },
        record ?? false,
      ]}
    >
      {record?.disabled && (
        <Banner
          icon={MicOff}
          className="mx-3.5 mb-3.5"
          message={t(`recording.${settings ? "denied" : "deniedInBrowser"}`)}
          action={settings}
        />
      )}
      {record && !record.disabled && (
        <Text variant="caption" tone="muted" className="px-3.5 pb-3.5">
          {t("recording.staysHere")}
        </Text>
      )}
    </Menu>
  );
}
