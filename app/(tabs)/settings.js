import {
  AppearanceRow,
  DataSettings,
  ReminderSettings,
  WeightSettings,
} from "../../components/settings";
import { LinkRow, ListGroup, Screen, SwitchRow, TitleBar } from "../../components/ui";
import { useSettingsViewModel } from "../../hooks/settings/useSettingsViewModel";

export default function SettingsRoute() {
  const { appearance, appLock, data, reminder, streaks, weight } = useSettingsViewModel();

  return (
    <Screen isTab>
      <TitleBar subtitle="No account, no ads, no tracking" title="Settings" />
      <ReminderSettings reminder={reminder} title="Reminder" />
      <ListGroup title="Check-ins">
        <LinkRow href="/tags" icon="tags" title="Tags" />
        <SwitchRow
          icon="sprout"
          isOn={streaks.areShown}
          onChange={streaks.setShown}
          subtitle={streaks.areShown ? null : "Still counted, just out of sight"}
          title="Show streaks"
        />
      </ListGroup>
      <WeightSettings weight={weight} />
      <ListGroup title="App">
        <AppearanceRow appearance={appearance} />
        <SwitchRow
          icon="lock"
          isOn={appLock.isEnabled}
          onChange={appLock.setEnabled}
          subtitle="Uses your face, fingerprint or passcode"
          title="App lock"
        />
      </ListGroup>
      <DataSettings data={data} />
      <ListGroup title="Help">
        <LinkRow href="/support" icon="support" title="Find support" />
        <LinkRow href="/about" icon="info" title="About" />
      </ListGroup>
    </Screen>
  );
}
