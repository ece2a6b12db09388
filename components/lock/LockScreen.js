import { useEffect } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../design";
import { SceneIllustration } from "../illustrations";
import { Button, IllustratedMessage, layoutStyles } from "../ui";

/** Unlike Screen, it shows no toast, which could reveal what was just saved. */
export default function LockScreen({ onUnlock }) {
  const { bottom, top } = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();

    if (Platform.OS !== "android") {
      return undefined;
    }

    // Android's Back leaves the app, instead of popping the routes under the lock.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();

      return true;
    });

    return () => subscription.remove();
  }, []);

  return (
    <View style={[layoutStyles.fill, { paddingBottom: bottom, paddingTop: top }]}>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]}>
        <IllustratedMessage
          illustration={<SceneIllustration name="sprout" />}
          isProminent
          message="Your days are for your eyes only."
          title="Lovage is locked"
        />
        <Button icon="lock" label="Unlock" onPress={onUnlock} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.sm },
});
