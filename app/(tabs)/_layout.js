import { Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "../../components/navigation";
import { useDailyBackup } from "../../hooks/backups/useDailyBackup";
import { useReminderResponses } from "../../hooks/reminders/useReminderResponses";

// freezeOnBlur keeps a save from rendering the tabs that are out of view.
const SCREEN_OPTIONS = { freezeOnBlur: true, headerShown: false };

export default function TabsLayout() {
  useDailyBackup();
  useReminderResponses();

  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
