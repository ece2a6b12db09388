import { View } from "react-native";
import Button from "./Button";
import Card from "./Card";
import CardHeader from "./CardHeader";
import { layoutStyles } from "./layoutStyles";
import { useAnnouncement } from "./useAnnouncement";

const QUESTION = "Discard what you typed?";

/** formExit is the result of useFormExit. Renders nothing until it asks. */
export default function DiscardQuestion({ formExit: { discard, isAsking, keepEditing } }) {
  useAnnouncement(isAsking ? QUESTION : null);

  return isAsking ? (
    <Card>
      <CardHeader title={QUESTION} />
      <View style={layoutStyles.wrappingRow}>
        <Button isPill label="Keep editing" onPress={keepEditing} />
        <Button isPill label="Discard" onPress={discard} variant="secondary" />
      </View>
    </Card>
  ) : null;
}
