import { useLocalSearchParams } from "expo-router";
import { ModalScreen, usePopRoute } from "../../components/ui";
import { WeightForm } from "../../components/weight";
import { useWeightForm } from "../../hooks/weight/useWeightForm";

export default function WeightEntryRoute() {
  const { entryId } = useLocalSearchParams();
  const popRoute = usePopRoute();
  const form = useWeightForm({ entryId, onDone: popRoute });

  return (
    <ModalScreen onClose={popRoute} title={form.isNew ? "Add weight" : "Edit weight"}>
      <WeightForm form={form} />
    </ModalScreen>
  );
}
