import type { PickedFile, Pickers } from "@minutewell/ports/pickers";

import { fitWithin } from "./fitWithin";

function choose(options: Partial<HTMLInputElement>): Promise<PickedFile[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", hidden: true, ...options });
  // Safari reports nothing from an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: options.capture ? null : file.name,
          mimeType: file.type,
          sizeBytes: file.size,
          uri: URL.createObjectURL(file),
        })),
      );
    }
    input.onchange = finish;
    input.oncancel = finish;
    input.click();
  });
}

export function createPickers(): Pickers {
  const accept = "image/*";
  return {
    takePhoto:
      "capture" in HTMLInputElement.prototype
        ? () => choose({ accept, capture: "environment" })
        : null,
    choosePhotos: () => choose({ accept, multiple: true }),
    chooseFiles: () => choose({ multiple: true }),
    recoverPhotos: async () => [],
    async compress(uri, { longestSide, quality }) {
      const image = new Image();
      image.src = uri;
      await image.decode();
      const { width, height } = fitWithin(image, longestSide);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext("2d");
      if (!context) throw new Error("This browser cannot draw");
      // A JPEG would turn what is transparent black.
      context.fillStyle = "white";
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = "high";
      context.drawImage(image, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
      return { uri: URL.createObjectURL(jpeg), sizeBytes: jpeg.size };
    },
    async readPart(uri, start, length) {
      const headers = { Range: `bytes=${start}-${start + length - 1}` };
      return new Uint8Array(
        await (await fetch(uri, { headers })).arrayBuffer(),
      );
    },
    discard: (uri) => URL.revokeObjectURL(uri),
  };
}
