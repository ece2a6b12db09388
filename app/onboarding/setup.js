import { WeightUnitChoice } from "../../components/onboarding";
import { Button, Screen, ThemedText, TitleBar, usePopRoute } from "../../components/ui";
import { useOnboardingViewModel } from "../../hooks/useOnboardingViewModel";

export default function SetupRoute() {
  const { setWeightUnit, start, weightUnit } = useOnboardingViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen
      footer={<Button label="Start" onPress={start} />}
      footnote="No account. Lovage never sends your data anywhere."
    >
      <TitleBar onBack={popRoute} title="Make it yours" />
      <ThemedText color="secondaryText">All optional. You can change it later.</ThemedText>
      <WeightUnitChoice onChange={setWeightUnit} unit={weightUnit} />
    </Screen>
  );
}
