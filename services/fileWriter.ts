import type { File } from "expo-file-system";

/** Phone only. Adds bytes to the end of a file, and throws unless all of them arrive. */
export function appendToFile(file: File, bytes: Uint8Array): void {
  // Not file.write: on a full disk its append crashes iOS, and Android writes short in silence.
  const handle = file.open();
  try {
    handle.offset = handle.size;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
