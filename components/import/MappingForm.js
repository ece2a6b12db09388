import { OUTCOMES, SHORT_OUTCOME_LABELS } from "../../constants/outcomes";
import { WEIGHT_UNIT_OPTIONS } from "../../constants/weight";
import { useDateFormatter } from "../../context/locale";
import { formatCount, quoteValue } from "../../utils/textFormats";
import { Button, ChoiceRow, ErrorMessage, ListGroup, Screen, ThemedText, TitleBar } from "../ui";
import ColumnChoices from "./ColumnChoices";

const OUTCOME_OPTIONS = [
  ...OUTCOMES.map((outcome) => ({ label: SHORT_OUTCOME_LABELS[outcome], value: outcome })),
  { label: "Ignore", value: null },
];

/** form is the result of useMappingForm. */
export default function MappingForm({ fileName, form, onBack, table }) {
  const { formatDate } = useDateFormatter();
  const {
    errorMessage,
    inspection,
    mapping,
    setColumn,
    setDateOrder,
    setOutcome,
    setWeightUnit,
    submitForm,
  } = form;
  const { dateOrders, fileWeightUnit, outcomeValues } = inspection;

  return (
    <Screen
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button label="Preview" onPress={submitForm} />
        </>
      }
    >
      <TitleBar onBack={onBack} title="Import" />
      <ThemedText color="secondaryText">{`${fileName} has ${formatCount(table.rows.length, "row")}. Check how Lovage reads them.`}</ThemedText>
      <ListGroup title="Your choice is needed">
        {dateOrders.length > 1 ? (
          <ChoiceRow
            onChange={setDateOrder}
            options={dateOrders.map(({ date, order }) => ({
              label: formatDate(date, "shortDate"),
              value: order,
            }))}
            title={`Which date is ${quoteValue(dateOrders[0].text)}?`}
            value={mapping.dateOrder}
          />
        ) : null}
        {mapping.columns.weight !== null && !fileWeightUnit ? (
          <ChoiceRow
            onChange={setWeightUnit}
            options={WEIGHT_UNIT_OPTIONS}
            title="Which unit are the weights in?"
            value={mapping.weightUnit}
          />
        ) : null}
      </ListGroup>
      <ColumnChoices columns={mapping.columns} onChange={setColumn} table={table} />
      {mapping.hasTooManyValues ? null : (
        <ListGroup title="What each value means">
          {outcomeValues.map(({ key, label, rowCount }) => (
            <ChoiceRow
              detail={formatCount(rowCount, "row")}
              key={key}
              onChange={(outcome) => setOutcome(key, outcome)}
              options={OUTCOME_OPTIONS}
              title={quoteValue(label)}
              value={mapping.outcomesByKey.get(key)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
