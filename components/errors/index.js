export { default as ErrorBoundary } from "./ErrorBoundary";
export { default as ErrorScreen } from "./ErrorScreen";
export { default as RecoveryScreen } from "./RecoveryScreen";
