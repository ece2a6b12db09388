import { useDateFormatter } from "../../context/locale";
import {
  Card,
  IconDisc,
  IllustratedMessage,
  LinkRow,
  ListGroup,
  ThemedText,
  useAnnouncement,
} from "../ui";

/** goodCheckIn is a good day with a note, or null. */
export default function FeelingSuggestion({ feeling: { icon, suggestion, title }, goodCheckIn }) {
  const { formatDate } = useDateFormatter();
  useAnnouncement(`${title}. ${suggestion}`);

  return (
    <>
      <IllustratedMessage
        illustration={<IconDisc name={icon} />}
        isProminent
        message={suggestion}
        title={title}
      />
      {goodCheckIn ? (
        <Card>
          <ThemedText color="secondaryText" variant="overline">
            {`Your note from ${formatDate(goodCheckIn.date, "shortDate")}`}
          </ThemedText>
          <ThemedText>{goodCheckIn.note}</ThemedText>
        </Card>
      ) : null}
      <ListGroup>
        <LinkRow href="/support" icon="support" title="Find support" />
      </ListGroup>
    </>
  );
}
