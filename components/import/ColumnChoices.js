import { getCell } from "../../utils/csv/csvTable";
import { quoteValue } from "../../utils/textFormats";
import { ListGroup, PickerRow } from "../ui";

const NO_COLUMN_OPTION = { label: "None", value: "none" };
const ROLES = [
  { icon: "calendar", role: "date", title: "Date" },
  { icon: "good", role: "outcome", title: "Outcome" },
  { icon: "note", role: "note", title: "Note" },
  { icon: "tags", role: "tags", title: "Tags" },
  { icon: "weight", role: "weight", title: "Weight" },
];

export default function ColumnChoices({ columns, onChange, table }) {
  const options = table.columnNames.map((label, index) => ({ label, value: String(index) }));

  return (
    <ListGroup title="Columns">
      {ROLES.map(({ icon, role, title }) => (
        <PickerRow
          icon={icon}
          key={role}
          onChange={(value) =>
            onChange(role, value === NO_COLUMN_OPTION.value ? null : Number(value))
          }
          options={role === "date" ? options : [NO_COLUMN_OPTION, ...options]}
          subtitle={describeFirstValue(table, columns[role])}
          title={title}
          value={String(columns[role] ?? NO_COLUMN_OPTION.value)}
        />
      ))}
    </ListGroup>
  );
}

function describeFirstValue({ rows }, column) {
  const firstRow = column === null ? null : rows.find((row) => getCell(row, column) !== "");

  return firstRow ? `Like ${quoteValue(getCell(firstRow, column))}` : null;
}
