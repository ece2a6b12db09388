import { SceneIllustration } from "../components/illustrations";
import {
  Card,
  CardHeader,
  IllustratedMessage,
  LinkRow,
  ListGroup,
  Screen,
  SwitchRow,
  TitleBar,
  usePopRoute,
} from "../components/ui";
import { APP_VERSION_NAME } from "../constants/appVersion";
import { useAboutViewModel } from "../hooks/settings/useAboutViewModel";

export default function AboutRoute() {
  const { areDiagnosticsEnabled, setDiagnosticsEnabled } = useAboutViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar onBack={popRoute} title="About" />
      <IllustratedMessage
        illustration={<SceneIllustration name="mixed" size={128} />}
        message={`Version ${APP_VERSION_NAME}`}
        title="Lovage"
      />
      <Card>
        <CardHeader
          description="It helps you notice your days, and it can’t diagnose or treat anything. If eating worries you, please talk to a doctor or a support line."
          title="Lovage is not medical care"
        />
      </Card>
      <ListGroup>
        <LinkRow href="/privacy" icon="shield" title="Privacy" />
        <SwitchRow
          icon="diagnostics"
          isOn={areDiagnosticsEnabled}
          onChange={setDiagnosticsEnabled}
          subtitle="Keeps a list of technical errors on this phone, without your days, notes or weights"
          title="Diagnostics"
        />
      </ListGroup>
    </Screen>
  );
}
