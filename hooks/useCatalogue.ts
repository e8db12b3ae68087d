import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "zustand";
import type { CatalogueState } from "@/services/catalogue";
import { useServices } from "./useServices";

/** The list's rows, kept current while the screen is in front. */
export function useCatalogue(): CatalogueState {
  const { catalogue } = useServices();
  useFocusEffect(catalogue.follow);
  return useStore(catalogue.store);
}
