import type { RecordReader } from "@minutewell/domain/record/recordReader";
import type { ExportedFile } from "@minutewell/ports/fileExporter";
import { useTranslation } from "react-i18next";

import { usePorts } from "../contexts/PortsContext";
import { useWorkspace } from "../session/WorkspaceContext";
import { showError } from "../toast/toast";
import { useSingleFlight } from "./useSingleFlight";

type WriteFile = (reader: RecordReader) => Promise<ExportedFile>;

/** Writes a file from the records and hands it to the user, or says that it failed. */
export function useExportFile(): (write: WriteFile) => Promise<void> {
  const { fileExporter } = usePorts();
  const { replica } = useWorkspace();
  const { t } = useTranslation();

  // On a phone, a second export would delete the file that the first is sharing.
  return useSingleFlight(async (write: WriteFile) => {
    try {
      await fileExporter.offer(await write(replica.reader));
    } catch (error) {
      console.error(error);
      showError(t("failure.export"));
    }
  }).run;
}
