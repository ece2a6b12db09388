import { useLocalSearchParams } from "expo-router";
import { DiscardQuestion, ModalScreen } from "../../components/ui";
import { WeightForm } from "../../components/weight";
import { useWeightForm } from "../../hooks/weight/useWeightForm";

export default function WeightEntryRoute() {
  const form = useWeightForm(useLocalSearchParams().entryId);

  return (
    <ModalScreen
      onClose={form.formExit.requestExit}
      title={form.isNew ? "Add weight" : "Edit weight"}
    >
      <DiscardQuestion formExit={form.formExit} />
      <WeightForm form={form} />
    </ModalScreen>
  );
}
