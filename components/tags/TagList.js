import { formatCount } from "../../utils/textFormats";
import { ListGroup, ListRow } from "../ui";

/** Each of tags has a dayCount. */
export default function TagList({ onOpenTag, tags, title }) {
  return (
    <ListGroup title={title}>
      {tags.map(({ dayCount, id, name }) => (
        <ListRow
          key={id}
          onPress={() => onOpenTag(id)}
          title={name}
          value={dayCount > 0 ? formatCount(dayCount, "day") : null}
        />
      ))}
    </ListGroup>
  );
}
