import { WeightUnitChoice } from "../../components/onboarding";
import { ReminderSettings } from "../../components/settings";
import { Button, Screen, ThemedText, TitleBar, usePopRoute } from "../../components/ui";
import { useOnboardingViewModel } from "../../hooks/useOnboardingViewModel";

export default function SetupRoute() {
  const { pickImportFile, reminder, setWeightUnit, start, weightUnit } = useOnboardingViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen
      footer={
        <>
          <Button label="Start" onPress={start} />
          <Button label="Restore from a backup" onPress={pickImportFile} variant="plain" />
        </>
      }
      footnote="No account. Lovage never sends your data anywhere."
    >
      <TitleBar onBack={popRoute} title="Make it yours" />
      <ThemedText color="secondaryText">Both are optional. You can change them later.</ThemedText>
      <ReminderSettings reminder={reminder} />
      <WeightUnitChoice onChange={setWeightUnit} unit={weightUnit} />
    </Screen>
  );
}
