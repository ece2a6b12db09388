import { ActivityIndicator } from "react-native";
import { useColors } from "../../context/theme";
import { IllustratedMessage, Screen, TitleBar } from "../ui";

export default function ReadingScreen({ fileName, onBack }) {
  const colors = useColors();

  return (
    <Screen>
      <TitleBar onBack={onBack} title="Import" />
      <IllustratedMessage
        illustration={<ActivityIndicator aria-label="Reading" color={colors.good} size="large" />}
        isProminent
        message={fileName}
        title="Reading your file"
      />
    </Screen>
  );
}
