import type { FileExporter } from "@minutewell/ports/fileExporter";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
// For iOS. Android takes its margins from the page's style sheet.
const margins = { top: 51, right: 51, bottom: 51, left: 51 };

async function printPdf(
  html: string,
): Promise<{ mimeType: string; content: Uint8Array }> {
  const region = getLocales()[0]?.regionCode;
  const paper = region === "US" || region === "CA" ? LETTER : A4;
  const { uri } = await printToFileAsync({ html, margins, ...paper });
  const printed = new File(uri);
  const content = await printed.bytes();
  printed.delete();
  return { mimeType: "application/pdf", content };
}

export function createFileExporter(): FileExporter {
  return {
    async offer(exported) {
      // The receiving app may read after the sheet has closed, so a file stays until the next export.
      const folder = new Directory(Paths.cache, "exports");
      if (folder.exists) folder.delete();
      folder.create();

      const file = new File(folder, exported.name);
      file.create();
      const { mimeType, content } =
        "html" in exported ? await printPdf(exported.html) : exported;
      if (typeof content === "function") {
        await content((bytes) => file.write(bytes, { append: true }));
      } else {
        file.write(content);
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: exported.name });
    },
  };
}
