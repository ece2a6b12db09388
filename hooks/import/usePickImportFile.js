import { router } from "expo-router";
import { pickImportFile } from "../../actions/importFiles";
import { useAction } from "../useAction";
import { useSingleFlight } from "../useSingleFlight";

/** Returns a function that opens the file picker, and then the import screen for the chosen file. */
export function usePickImportFile() {
  const runPickImportFile = useAction(pickImportFile, "Couldn’t open your files, try again");

  return useSingleFlight(async () => {
    const { result: file } = await runPickImportFile();

    if (file) {
      router.navigate("/import");
    }
  });
}
