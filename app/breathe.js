import { BreathingExercise } from "../components/breathing";
import { usePopRoute } from "../components/ui";
import { useBreathingTimer } from "../hooks/breathing/useBreathingTimer";
import { useGoodDayNote } from "../hooks/breathing/useGoodDayNote";

export default function BreatheRoute() {
  const timer = useBreathingTimer();
  const goodCheckIn = useGoodDayNote();
  const popRoute = usePopRoute();

  return <BreathingExercise goodCheckIn={goodCheckIn} onClose={popRoute} timer={timer} />;
}
