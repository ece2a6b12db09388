import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import {
  clearImportFile,
  convertImportTable,
  describeImportFailure,
  readImportFile,
} from "../../actions/importFiles";
import { useServices } from "../../context/services";
import { parseLoopHabit } from "../../utils/import/loopArchive";

/**
 * Reads file and keeps the stack of steps towards its preview. step is null while reading, and
 * then one of { habits }, { table }, { importData, report? } and { errorMessage }.
 */
export function useImportSteps(file, isFinished) {
  const services = useServices();
  const [steps, setSteps] = useState([]);
  const table = steps.find((step) => step.table)?.table;

  useEffect(() => {
    readImportFile(services, file).then((firstStep) => setSteps([firstStep]));

    return () => clearImportFile(services, file.id);
  }, [file, services]);

  // Every kind of Back returns to the previous step first.
  usePreventRemove(steps.length > 1 && !isFinished, () => setSteps(steps.slice(0, -1)));

  function selectHabit(habit) {
    try {
      setSteps([...steps, { table: parseLoopHabit(habit) }]);
    } catch (error) {
      setSteps([...steps, describeImportFailure(services, error)]);
    }
  }

  return {
    confirmMapping: (mapping) =>
      setSteps([...steps, convertImportTable(services, { mapping, table })]),
    selectHabit,
    step: steps.at(-1) ?? null,
    table,
  };
}
