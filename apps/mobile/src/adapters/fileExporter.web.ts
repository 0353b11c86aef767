import { MINUTE } from "@minutewell/domain/time/duration";
import type { FileExporter } from "@minutewell/ports/fileExporter";

/** Only the print dialog makes a PDF with the system's fonts. */
async function print(name: string, html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.sandbox.add("allow-modals", "allow-same-origin");
  frame.style.cssText = "position:fixed;visibility:hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog names the file after the outer page.
  const { title } = document;
  document.title = name.replace(/\.pdf$/, "");
  frame.contentWindow?.addEventListener("afterprint", () => {
    document.title = title;
    // Phones' browsers say "afterprint" while their dialog still reads the frame.
    setTimeout(() => frame.remove(), MINUTE);
  });
  frame.contentWindow?.print();
}

export function createFileExporter(): FileExporter {
  return {
    async offer(file) {
      if ("html" in file) return print(file.name, file.html);
      const { name, mimeType, content } = file;
      const parts: BlobPart[] = [];
      if (typeof content === "function") {
        await content((bytes) => parts.push(new Blob([bytes])));
      } else {
        parts.push(content);
      }
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = name;
      link.click();
      // Safari reads the address only once the user has allowed the download.
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    },
  };
}
