import { IntroPager } from "../../components/onboarding";
import { useOnboardingViewModel } from "../../hooks/useOnboardingViewModel";

export default function OnboardingRoute() {
  const { start } = useOnboardingViewModel();

  return <IntroPager onFinish={start} />;
}
