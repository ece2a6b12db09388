import { useState } from "react";
import { saveTag } from "../../actions/tags";
import { useServices } from "../../context/services";
import { parseTagName } from "../../utils/tags";
import { useSaveAction } from "../useAction";
import { useTags } from "../useAppStore";
import { useFormExit } from "../useFormExit";

/** Edits the tag with tagId, or adds one and selects it on date. */
export function useTagForm({ date, tagId }) {
  const { createId } = useServices();
  const tags = useTags();
  const runSaveTag = useSaveAction(saveTag);
  const [tag] = useState(
    () => tags.find(({ id }) => id === tagId) ?? { id: createId(), isHidden: false, name: "" }
  );
  const [text, setText] = useState(tag.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const formExit = useFormExit(text !== tag.name);
  const { errorMessage, name } = parseTagName(text, tags, tag.id);

  async function submitForm(isHidden) {
    setWasSubmitted(true);

    if (errorMessage) {
      return;
    }

    const { isSuccess } = await runSaveTag({ date, id: tag.id, isHidden, name });

    if (isSuccess) {
      formExit.exitAfterSave();
    }
  }

  return {
    errorMessage: wasSubmitted ? errorMessage : undefined,
    formExit,
    isHidden: tag.isHidden,
    isNew: tag.name === "",
    save: () => submitForm(tag.isHidden),
    setText,
    text,
    toggleHidden: () => submitForm(!tag.isHidden),
  };
}
