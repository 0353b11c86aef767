import type { FileExporter } from "@minutewell/ports/fileExporter";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function createFileExporter(): FileExporter {
  return {
    async offer({ name, mimeType, content }) {
      // The receiving app may read after the sheet has closed, so a file stays until the next export.
      const folder = new Directory(Paths.cache, "exports");
      if (folder.exists) folder.delete();
      folder.create();

      const file = new File(folder, name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
