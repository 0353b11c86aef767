import { fileNameFor } from "@minutewell/domain/exporting/fileName";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { documentHtml } from "@minutewell/i18n/document/documentHtml";
import {
  documentMarkdown,
  documentText,
} from "@minutewell/i18n/document/documentText";
import { letterhead } from "@minutewell/i18n/document/letterhead";
import type { WordedDocument } from "@minutewell/i18n/document/wordedDocument";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import FileCode from "lucide-react-native/icons/file-code";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import UserPen from "lucide-react-native/icons/user-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useExportFile } from "../../hooks/useExportFile";
import { showError, showNotice } from "../../toast/toast";
import { IconButton } from "../common/IconButton";
import { Menu } from "../common/Menu";
import { OwnNameDialog, useOwnName } from "../people/OwnName";

type Props = {
  label: string;
  /** Dates the file, so that a series' files sort and keep apart. */
  at: number;
  /** Called as the menu opens: Safari allows copying only straight after a tap. */
  read(): Promise<WordedDocument | null>;
};

export function ExportButton({ label, at, read }: Props): ReactNode {
  const { t } = useTranslation();
  const [document, setDocument] = useState<WordedDocument | null>(null);
  const [naming, setNaming] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={label}
        onPress={() =>
          read().then(setDocument, () => showError(t("failure.export")))
        }
      />
      {document && (
        <ExportMenu
          label={label}
          at={at}
          document={document}
          onAddName={() => setNaming(true)}
          onClose={() => setDocument(null)}
        />
      )}
      {naming && <OwnNameDialog onClose={() => setNaming(false)} />}
    </>
  );
}

function ExportMenu({
  label,
  at,
  document,
  onAddName,
  onClose,
}: Omit<Props, "read"> & {
  document: WordedDocument;
  onAddName(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(["exporting", "settings"]);
  const { name, unnamed } = useOwnName();
  const { timeZone } = useFormats();
  const exportFile = useExportFile();
  const title = `${dateAt(at, timeZone)} ${document.label} - ${document.title}`;

  const savePdf = (): Promise<void> =>
    exportFile(async () => ({
      name: fileNameFor(title, "pdf"),
      html: letterhead(title, documentHtml(document), document.label),
    }));

  const saveMarkdown = (): Promise<void> =>
    exportFile(async () => ({
      name: fileNameFor(title, "md"),
      mimeType: "text/markdown",
      content: documentMarkdown(document),
    }));

  async function copy(): Promise<void> {
    const copied = await setStringAsync(documentText(document)).catch(
      () => false,
    );
    if (copied) showNotice(t("copied"));
    else showError(t("notCopied"));
  }

  return (
    <Menu
      title={label}
      onClose={onClose}
      items={[
        { label: t("pdf"), icon: FileText, onPress: savePdf },
        { label: t("markdown"), icon: FileCode, onPress: saveMarkdown },
        { label: t("copy"), icon: Copy, onPress: copy },
        unnamed && {
          label: t("settings:profile.replace", { name }),
          icon: UserPen,
          onPress: onAddName,
        },
      ]}
    />
  );
}
