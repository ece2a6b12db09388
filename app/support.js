import { SupportRegion } from "../components/settings";
import { Screen, ThemedText, TitleBar, usePopRoute } from "../components/ui";
import { useSupportViewModel } from "../hooks/settings/useSupportViewModel";

export default function SupportRoute() {
  const { call, regions } = useSupportViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar onBack={popRoute} title="Find support" />
      <ThemedText color="secondaryText">
        If food feels hard right now, you deserve to talk to someone. You don’t need a diagnosis, or
        the right words. Tap a line to call it.
      </ThemedText>
      {regions.map((region) => (
        <SupportRegion key={region.name} onCall={call} region={region} />
      ))}
    </Screen>
  );
}
