import { Button, Card, IconDisc, IllustratedMessage } from "../ui";

const ILLUSTRATION = (
  <IconDisc backgroundColor="surfaceVariant" color="secondaryText" name="trend" />
);

/** dayCount is the selected range when older entries exist, and null when there are none at all. */
export default function WeightEmptyState({ dayCount, onAdd, onShowAll }) {
  if (dayCount === null) {
    return (
      <Card>
        <IllustratedMessage
          illustration={ILLUSTRATION}
          message="There is no target here. Weigh as often, or as rarely, as helps you."
          title="Log your first weight to see a trend."
        />
        <Button label="Add weight" onPress={onAdd} />
      </Card>
    );
  }

  return (
    <Card>
      <IllustratedMessage
        illustration={ILLUSTRATION}
        message="Your earlier entries are still here."
        title={`No entries in the last ${dayCount} days.`}
      />
      <Button label="Show all time" onPress={onShowAll} variant="secondary" />
    </Card>
  );
}
