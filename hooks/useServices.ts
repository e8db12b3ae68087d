import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Services } from "@/services/startup";
import type { Settings } from "@/types/settings";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("Services are used before they have started");
  return services;
}

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStore(useServices().settings, (settings) => settings[key]);
