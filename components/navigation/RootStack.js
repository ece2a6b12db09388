import { Stack } from "expo-router";

// On iOS 26, the default back swipe starts anywhere and competes with horizontal pan gestures.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };
const MODAL_OPTIONS = { presentation: "modal" };
const SHEET_OPTIONS = {
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
  presentation: "transparentModal",
};

/** Declares every route. When a guard turns false, its routes leave the history. */
export default function RootStack({ hasImportFile, isOnboardingDone, isWeightEnabled }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboardingDone}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
        <Stack.Screen name="+not-found" options={SHEET_OPTIONS} />
        <Stack.Screen name="badge/[badgeId]" options={SHEET_OPTIONS} />
        <Stack.Screen name="celebration" options={SHEET_OPTIONS} />
        <Stack.Screen name="clear-today" options={SHEET_OPTIONS} />
        <Stack.Screen name="day/[date]" options={SHEET_OPTIONS} />
        <Stack.Screen name="undo-import" options={SHEET_OPTIONS} />
        <Stack.Screen name="delete-data" options={MODAL_OPTIONS} />
        <Stack.Screen name="tags/edit" options={MODAL_OPTIONS} />
        <Stack.Screen name="breathe" options={{ animation: "fade" }} />
        <Stack.Screen name="about" />
        <Stack.Screen name="backups" />
        <Stack.Screen name="export" />
        <Stack.Screen name="privacy" />
        <Stack.Screen name="summary" />
        <Stack.Screen name="support" />
        <Stack.Screen name="tags/index" />
        <Stack.Screen name="week" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Protected guard={isWeightEnabled}>
          <Stack.Screen name="weight/index" options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="weight/entry" options={MODAL_OPTIONS} />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!isOnboardingDone}>
        <Stack.Screen name="onboarding" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={hasImportFile}>
        <Stack.Screen name="import" />
      </Stack.Protected>
    </Stack>
  );
}
