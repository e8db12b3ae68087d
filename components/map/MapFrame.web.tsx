import { type ReactNode, useEffect, useRef } from "react";
import type { MapEvent, MapFrameProps } from "@/types/map";

export function MapFrame({ html, pin, onEvent }: MapFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    if (pin) frame.current?.contentWindow?.postMessage(pin, "*");
  }, [pin]);

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow) onEvent(JSON.parse(data) as MapEvent);
    };
    window.addEventListener("message", receive);
    return () => window.removeEventListener("message", receive);
  }, [onEvent]);

  return (
    <iframe
      ref={frame}
      title="Map"
      sandbox="allow-scripts"
      srcDoc={html}
      style={{ flex: 1, border: 0 }}
    />
  );
}
