import { useStore } from "zustand";
import { useServices } from "../context/services";

/** Returns selector(state), and renders again when that value changes. */
export function useAppStore(selector) {
  return useStore(useServices().store, selector);
}

export function useSetting(name) {
  return useAppStore((state) => state.settings[name]);
}

export function useCheckIns() {
  return useAppStore((state) => state.checkIns);
}

export function useTags() {
  return useAppStore((state) => state.tags);
}

export function useToday() {
  return useAppStore((state) => state.today);
}
