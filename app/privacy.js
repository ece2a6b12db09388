import { Platform } from "react-native";
import { Card, CardHeader, Screen, TitleBar, usePopRoute } from "../components/ui";

const TOPICS = [
  {
    description:
      "Your check-ins, notes, weights and settings are stored in Lovage, on this phone. There is no account and no server, so we can’t see them.",
    title: "Everything stays on your phone",
  },
  {
    description:
      "Lovage never connects to the internet. It has no ads and no tracking, and your phone itself shows the reminders.",
    title: "Nothing is sent",
  },
  {
    description:
      "A file leaves Lovage only when you share or save it. Anyone who has that file can read it.",
    title: "You choose what to share",
  },
  {
    description:
      Platform.OS === "android"
        ? "Lovage is left out of Android’s cloud backup. Export your data before you change phones."
        : "Your iPhone’s own backup, in iCloud or on a computer, includes Lovage’s data. That is how a new iPhone keeps your history.",
    title: "Your phone’s backup",
  },
  {
    description:
      "When something doesn’t work, Lovage notes the kind of error and the time. That list stays on this phone, and you can turn it off under About.",
    title: "Diagnostics",
  },
  {
    description:
      "“Delete all data” in Settings erases everything Lovage holds. So does removing the app. Copies saved elsewhere remain.",
    title: "Deleting",
  },
];

export default function PrivacyRoute() {
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar onBack={popRoute} title="Privacy" />
      {TOPICS.map((topic) => (
        <Card key={topic.title}>
          <CardHeader {...topic} />
        </Card>
      ))}
    </Screen>
  );
}
