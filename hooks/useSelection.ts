import { useIsFocused } from "@react-navigation/native";
import xor from "lodash/xor";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface Selection {
  /** Null outside the selection mode. */
  selected: ReadonlySet<string> | null;
  select(ids: string[] | null): void;
  toggle(id: string): void;
}

export function useSelection(): Selection {
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const catchesBack = useIsFocused() && selected !== null && Platform.OS === "android";

  // Android's Back ends the selection mode instead of closing the app.
  useEffect(() => {
    if (!catchesBack) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelected(null);
      return true;
    });
    return () => listener.remove();
  }, [catchesBack]);

  return {
    selected,
    select: (ids) => setSelected(ids && new Set(ids)),
    toggle: (id) => setSelected((before) => new Set(xor([...(before ?? [])], [id]))),
  };
}
