import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SPACING } from "../../design";
import ModalHeader from "./ModalHeader";
import Screen from "./Screen";

/** A form in a modal route. It measures its own insets: an iOS modal starts below the status bar. */
export default function ModalScreen({ children, onClose, title }) {
  return (
    <SafeAreaProvider>
      <Screen hasTextInput>
        <View style={styles.header}>
          <ModalHeader onClose={onClose} title={title} />
        </View>
        {children}
      </Screen>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
});
