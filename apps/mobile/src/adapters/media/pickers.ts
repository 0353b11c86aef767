import type { PickedFile, Pickers } from "@minutewell/ports/pickers";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { fitWithin } from "./fitWithin";

function photosOf({ assets }: ImagePickerResult, named: boolean): PickedFile[] {
  return (assets ?? []).map(({ fileName, mimeType, uri }) => ({
    name: (named && fileName) || null,
    mimeType,
    sizeBytes: new File(uri).size,
    uri,
  }));
}

export function createPickers(): Pickers {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? photosOf(await launchCameraAsync(), false) : "denied";
    },
    async choosePhotos() {
      const options = { allowsMultipleSelection: true };
      return photosOf(await launchImageLibraryAsync(options), true);
    },
    async chooseFiles() {
      const { assets } = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({ name, mimeType, uri }) => ({
        name,
        mimeType,
        sizeBytes: new File(uri).size,
        uri,
      }));
    },
    async recoverPhotos() {
      const result = await getPendingResultAsync();
      return result && "assets" in result ? photosOf(result, false) : [];
    },
    async compress(source, { longestSide, quality }) {
      const context = ImageManipulator.manipulate(source);
      // The picker's width and height may be from before the photo was turned upright.
      const upright = await context.renderAsync();
      const size = fitWithin(upright, longestSide);
      const fitted = await context.resize(size).renderAsync();
      const { uri } = await fitted.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      for (const held of [fitted, upright, context]) held.release();
      return { uri, sizeBytes: new File(uri).size };
    },
    async readPart(uri, start, length) {
      // Reading is synchronous, so the screen gets its turn first.
      await new Promise((resolve) => setTimeout(resolve));
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard(uri) {
      const file = new File(uri);
      // Anything else would be the user's original rather than the picker's copy.
      if (uri.startsWith("file:") && file.exists) file.delete();
    },
  };
}
