import { File, Paths } from "expo-file-system";
import { appendToFile } from "@/services/fileWriter";

// Resolved on every call: iOS moves the document folder when the app is updated.
const photoFile = (fileName: string): File => new File(Paths.document, "photos", fileName);

export async function readImage(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** Removes a picker's or encoder's temporary copy. */
export function discardImage(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function writePhoto(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = photoFile(fileName);
  file.create({ intermediates: true });
  appendToFile(file, bytes);
}

export const readPhoto = async (fileName: string): Promise<Uint8Array<ArrayBuffer>> =>
  photoFile(fileName).bytes();

/** Null when the file is missing. */
export async function photoSize(fileName: string): Promise<number | null> {
  const file = photoFile(fileName);
  return file.exists ? file.size : null;
}

/** An address for showing the photo, or null when the file is missing. Release it after use. */
export async function openPhotoUri(fileName: string): Promise<string | null> {
  const file = photoFile(fileName);
  return file.exists ? file.uri : null;
}

export function releasePhotoUri(_uri: string): void {}

export async function deletePhoto(fileName: string): Promise<void> {
  const file = photoFile(fileName);
  if (file.exists) file.delete();
}
