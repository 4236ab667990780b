import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import type { Settings } from "./storage";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings, (settings) => settings[name]);
}
