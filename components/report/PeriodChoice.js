import { useDateFormatter } from "../../context/locale";
import { DateTimeRow, ErrorMessage, ListGroup, SegmentedControl } from "../ui";

const DATE_FIELDS = [
  { name: "startDate", title: "From" },
  { name: "endDate", title: "To" },
];

/** choice is the result of useReportPeriod. */
export default function PeriodChoice({ choice }) {
  const { changeDates, errorMessage, isCustom, period, preset, presets, selectPreset, today } =
    choice;
  const { formatDate } = useDateFormatter();

  return (
    <>
      <SegmentedControl label="Period" onChange={selectPreset} options={presets} value={preset} />
      {isCustom ? (
        <ListGroup>
          {DATE_FIELDS.map(({ name, title }) => (
            <DateTimeRow
              icon="calendar"
              key={name}
              maximumDate={today}
              mode="date"
              onChange={(date) => changeDates({ [name]: date })}
              title={title}
              value={period[name]}
              valueLabel={formatDate(period[name], "shortDate")}
            />
          ))}
        </ListGroup>
      ) : null}
      <ErrorMessage message={errorMessage} />
    </>
  );
}
