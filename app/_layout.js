import { ErrorBoundary, ErrorScreen, RecoveryScreen } from "../components/errors";
import { LockGate } from "../components/lock";
import { RootStack } from "../components/navigation";
import AppProviders from "../context/AppProviders";
import { useRecovery } from "../hooks/backups/useRecovery";
import { useAppLock } from "../hooks/useAppLock";
import { useAppViewModel } from "../hooks/useAppViewModel";

// Puts the tabs under a deep-linked route, so that it has somewhere to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  const { colorScheme, loadStatus, locale, recordRenderError, retryLaunch, routeGuards } =
    useAppViewModel();
  const { lockStatus, unlock } = useAppLock();

  if (loadStatus === "loading") {
    return null;
  }

  return (
    <AppProviders colorScheme={colorScheme} locale={locale}>
      <ErrorBoundary onError={recordRenderError}>
        {loadStatus === "ready" ? (
          <LockGate lockStatus={lockStatus} onUnlock={unlock}>
            <RootStack {...routeGuards} />
          </LockGate>
        ) : (
          <LoadFailure loadStatus={loadStatus} onRetry={retryLaunch} />
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}

function LoadFailure({ loadStatus, onRetry }) {
  return loadStatus === "corrupt" ? (
    <Recovery onRetry={onRetry} />
  ) : (
    <ErrorScreen cause={loadStatus} onRetry={onRetry} />
  );
}

function Recovery({ onRetry }) {
  const { backup, canPickDirectory, recover } = useRecovery();

  return (
    <RecoveryScreen
      backup={backup}
      canPickDirectory={canPickDirectory}
      onRecover={recover}
      onRetry={onRetry}
    />
  );
}
