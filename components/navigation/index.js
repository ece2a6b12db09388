export { default as RedirectToToday } from "./RedirectToToday";
export { default as RootStack } from "./RootStack";
export { default as TabBar, TABS } from "./TabBar";
