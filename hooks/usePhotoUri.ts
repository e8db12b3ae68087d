import { useEffect, useState } from "react";
import { openPhotoUri, releasePhotoUri } from "@/services/photos/files";

/** Undefined while it is looked up, null when the file is missing. */
export function usePhotoUri(fileName: string): string | null | undefined {
  const [found, setFound] = useState<{ fileName: string; uri: string | null }>();
  useEffect(() => {
    const opening = openPhotoUri(fileName).catch(() => null);
    void opening.then((uri) => setFound({ fileName, uri }));
    return () => void opening.then((uri) => uri && releasePhotoUri(uri));
  }, [fileName]);
  return found?.fileName === fileName ? found.uri : undefined;
}
