import { listTagNames } from "../../utils/tags";
import { ThemedText } from "../ui";

/** The note and tags of checkIn as text. */
export default function CheckInDetails({ checkIn, tags }) {
  return (
    <>
      {checkIn.note ? <ThemedText>{checkIn.note}</ThemedText> : null}
      {checkIn.tagIds.length > 0 ? (
        <ThemedText color="secondaryText" variant="caption">
          {listTagNames(checkIn, tags).join(" · ")}
        </ThemedText>
      ) : null}
    </>
  );
}
