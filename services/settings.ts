import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Settings } from "@/types/settings";

const STORAGE_KEY = "settings";

// Each setting falls back alone, so one bad value does not cost the others.
const SETTINGS = v.object({
  observerDefault: v.fallback(v.string(), ""),
  coordFormat: v.fallback(v.picklist(["decimal", "dms"]), "decimal"),
  photoQuality: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.7),
  crashReports: v.fallback(v.boolean(), false),
});

export async function openSettings(): Promise<StoreApi<Settings>> {
  const settings = await AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => v.parse(SETTINGS, JSON.parse(text ?? "{}")))
    .catch(() => v.parse(SETTINGS, {}));
  return createStore<Settings>(() => settings);
}

export function changeSettings(
  store: StoreApi<Settings>,
  change: Partial<Settings>,
): Promise<void> {
  store.setState(change);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
}
