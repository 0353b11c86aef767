import { deleteAttachment } from "@minutewell/domain/attachment/attachmentCommands";
import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { clsx } from "clsx";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Mic from "lucide-react-native/icons/mic";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useStore } from "zustand";

import { useCommand } from "../../hooks/useCommand";
import { useReadOnly } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useConfirm } from "../common/ConfirmProvider";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { MenuButton } from "../common/Menu";
import { useShowAttachment } from "./AttachmentViewer";
import { useAttachmentUri } from "./useAttachmentUri";
import { useCaption } from "./useCaption";
import { useShareItem } from "./useShareItem";

const icons = { photo: ImageIcon, file: FileText, audio: Mic };

type Props = { attachment: Attachment };

export function AttachmentRow({ attachment }: Props): ReactNode {
  const { t } = useTranslation(["attachments", "common"]);
  const { account, files } = useWorkspace();
  const confirm = useConfirm();
  const run = useCommand();
  const readOnly = useReadOnly();
  const { id, kind, fileName, remoteKey } = attachment;
  const { data: uri } = useAttachmentUri(attachment);
  const caption = useCaption(attachment, uri === undefined ? uri : !!uri);
  const progress = useStore(files.progress, (all) => all[id]);
  const share = useShareItem(attachment);
  const show = useShowAttachment();
  const available = Boolean(uri || remoteKey);
  const open = kind === "file" ? share.onPress : () => show(attachment);

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t("delete.title", { name: fileName }),
      body: t(`delete.${account && kind !== "audio" ? "shared" : "onlyCopy"}`),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (confirmed) await run((editor) => deleteAttachment(editor, id));
  }

  const items = [
    available && kind !== "audio" && share,
    progress === "failed" &&
      !remoteKey && {
        label: t("retryUpload"),
        icon: Upload,
        onPress: files.sendWaiting,
      },
    !readOnly && {
      label: t("common:delete"),
      icon: Trash,
      destructive: true,
      onPress: askToDelete,
    },
  ];

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={fileName}
          caption={caption}
          leading={<Thumbnail kind={kind} uri={uri} />}
          onPress={available ? open : undefined}
        />
      </View>
      {items.some(Boolean) && <MenuButton title={fileName} items={items} />}
      {typeof progress === "number" && (
        <View
          className="absolute bottom-0 left-0 h-0.5 bg-accent"
          style={{ width: `${progress}%` }}
        />
      )}
    </View>
  );
}

function Thumbnail({
  kind,
  uri,
}: Pick<Attachment, "kind"> & { uri?: string | null }): ReactNode {
  const playable = kind === "audio" && uri;
  return (
    <View
      aria-hidden
      className={clsx(
        "-ml-1 h-10 w-10 items-center justify-center overflow-hidden rounded-[10px]",
        playable ? "bg-accent-tint" : "bg-sunken",
      )}
    >
      {kind === "photo" && uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={{ width: "100%", height: "100%" }}
        />
      ) : (
        <Icon
          icon={playable ? Play : icons[kind]}
          tone={playable ? "accent" : "muted"}
          size={18}
        />
      )}
    </View>
  );
}
