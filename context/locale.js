import { createContext, use } from "react";
import { createDateFormatter } from "../utils/dateFormatter";

export const LocaleContext = createContext(null);

export function useLocale() {
  return use(LocaleContext);
}

export function useDateFormatter() {
  return createDateFormatter(useLocale());
}
