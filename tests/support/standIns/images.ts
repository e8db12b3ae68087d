// expo-image-picker and expo-image-manipulator. An image file here is a description of one.
import { phone, type Picture, textOf } from "../phone";
import { appendWhatFits } from "./fileSystem";

let files = 0;

export function savePicked(picture: Picture) {
  const uri = `file:///cache/ImagePicker/${++files}.${picture.format}`;
  phone.files.set(uri, Buffer.from(JSON.stringify(picture)));
  return uri;
}

const result = (picture: Picture | null) =>
  picture
    ? { canceled: false, assets: [{ uri: savePicked(picture) }] }
    : { canceled: true, assets: null };

async function launch() {
  if (!phone.killedInPicker) return result(phone.nextPicture);
  phone.pendingPicture = phone.nextPicture;
  return new Promise(() => {});
}

export const picker = {
  getCameraPermissionsAsync: async () => phone.camera,
  requestCameraPermissionsAsync: async () => phone.camera,
  launchImageLibraryAsync: launch,
  async launchCameraAsync() {
    if (!phone.camera.granted) throw new Error("User rejected permissions");
    return launch();
  },
  async getPendingResultAsync() {
    const { pendingPicture } = phone;
    phone.pendingPicture = null;
    return pendingPicture && result(pendingPicture);
  },
};

function manipulate(uri: string) {
  const picture: Picture = JSON.parse(textOf(uri));
  let size = picture.quarterTurn
    ? { width: picture.height, height: picture.width }
    : { width: picture.width, height: picture.height };
  return {
    release() {},
    resize(next) {
      size = next;
    },
    async renderAsync() {
      if (picture.format === "corrupt") throw new Error("Could not load the image");
      const rendered = size;
      return {
        ...rendered,
        release() {},
        async saveAsync({ format, compress }) {
          const saved = `file:///cache/ImageManipulator/${++files}.jpg`;
          const body = JSON.stringify({ format, compress, ...rendered }).padEnd(
            picture.bytes ?? 2000,
          );
          // Like Android, it does not notice a full disk.
          appendWhatFits(saved, Buffer.from(`\xff\xd8${body}\xff\xd9`, "latin1"));
          return { uri: saved, ...rendered };
        },
      };
    },
  };
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
