import { router } from "expo-router";
import { IntroPager } from "../../components/onboarding";

export default function IntroRoute() {
  return <IntroPager onFinish={() => router.navigate("/onboarding/setup")} />;
}
