import { MINUTE } from "@minutewell/domain/time/duration";
import type { FileExporter } from "@minutewell/ports/fileExporter";

export function createFileExporter(): FileExporter {
  return {
    async offer({ name, mimeType, content }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      // Safari reads the address only once the user has allowed the download.
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    },
  };
}
