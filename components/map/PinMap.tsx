import { type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/ui/Notice";
import { PageContext } from "@/components/ui/Page";
import { colors, radius } from "@/constants/theme";
import type { Point } from "@/types/assessment";
import type { MapEvent, MapPin } from "@/types/map";
import { MapFrame } from "./MapFrame";

const DRAW_LIMIT_MS = 15_000;

interface Props {
  pin: MapPin;
  onDrag?: (point: Point) => void;
}

export function PinMap({ pin, onDrag }: Props): ReactNode {
  const page = use(PageContext);
  const [html, setHtml] = useState<string>();
  const [state, setState] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    if (state !== "loading") return;
    loadMapPage().then(setHtml, () => setState("failed"));
    const timer = setTimeout(() => setState("failed"), DRAW_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function receive(event: MapEvent): void {
    if (event.kind === "dragged") onDrag?.(event.point);
    else setState(event.kind);
  }

  if (state === "failed") return <Notice kind="warning" text="The map cannot be drawn here." />;
  return (
    // On iOS a drag on the map would scroll the page too.
    <View
      testID="map"
      style={styles.map}
      onTouchStart={() => page?.lockScrolling(true)}
      onTouchEnd={() => page?.lockScrolling(false)}
      onTouchCancel={() => page?.lockScrolling(false)}
    >
      {html && <MapFrame html={html} pin={state === "ready" ? pin : null} onEvent={receive} />}
    </View>
  );
}

// The page is a megabyte, which the app's start should not pay for.
const loadMapPage = async (): Promise<string> => (await import("./mapPage.generated")).MAP_PAGE;

const styles = StyleSheet.create({
  map: {
    height: 220,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
});
