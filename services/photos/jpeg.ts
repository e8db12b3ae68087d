import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { LIMITS } from "@/constants/limits";
import { ExplainedError, STORAGE_FULL_MESSAGE } from "@/utils/failures";
import { discardImage, readImage } from "./files";

export interface Jpeg {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

async function renderJpeg(uri: string, quality: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after rendering: the picker's size ignores the orientation on some phones.
  let image = await context.renderAsync().catch(() => {
    throw new ExplainedError("That file is not an image that can be read.");
  });
  const scale = LIMITS.photoLongSidePx / Math.max(image.width, image.height);
  if (scale < 1) {
    const fit = (side: number): number => Math.max(1, Math.round(side * scale));
    context.resize({ width: fit(image.width), height: fit(image.height) });
    image.release();
    image = await context.renderAsync();
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => {
    image.release();
    context.release();
  });
}

/** An upright JPEG without EXIF data, whatever the picker returned (HEIC, PNG, any size). */
export async function encodeJpeg(uri: string, quality: number): Promise<Jpeg> {
  const { uri: encodedUri, width, height } = await renderJpeg(uri, quality);
  const bytes = await readImage(encodedUri).finally(() => discardImage(encodedUri));
  // Android does not notice when a full disk cuts the file short of its end marker.
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9)
    throw new ExplainedError(STORAGE_FULL_MESSAGE);
  return { bytes, width, height };
}
