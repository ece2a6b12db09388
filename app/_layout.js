import { ErrorBoundary, ErrorScreen } from "../components/errors";
import { RootStack } from "../components/navigation";
import AppProviders from "../context/AppProviders";
import { useAppViewModel } from "../hooks/useAppViewModel";

// Puts the tabs under a deep-linked route, so that it has somewhere to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  const { colorScheme, loadStatus, locale, recordRenderError, retryLaunch, routeGuards } =
    useAppViewModel();

  if (loadStatus === "loading") {
    return null;
  }

  return (
    <AppProviders colorScheme={colorScheme} locale={locale}>
      <ErrorBoundary onError={recordRenderError}>
        {loadStatus === "ready" ? (
          <RootStack {...routeGuards} />
        ) : (
          <ErrorScreen cause={loadStatus} onRetry={retryLaunch} />
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}
