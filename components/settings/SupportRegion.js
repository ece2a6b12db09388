import { Icon, ListGroup, ListRow, useLayoutMode } from "../ui";

const KIND_LABELS = { crisis: "In a crisis", eating: "Eating support" };

export default function SupportRegion({ onCall, region }) {
  // With large text, a phone number after the label would wrap at one of its hyphens.
  const separator = useLayoutMode().isLargeText ? "\n" : " · ";

  return (
    <ListGroup title={region.name}>
      {region.lines.map(({ kind, name, phoneNumber }) => (
        <ListRow
          accessory={<Icon color="good" name="phone" />}
          key={name}
          onPress={() => onCall(phoneNumber)}
          subtitle={`${KIND_LABELS[kind]}${separator}${phoneNumber}`}
          title={name}
        />
      ))}
      {region.lines.length === 0 ? (
        <ListRow subtitle={KIND_LABELS.eating} title="Talk to a doctor" />
      ) : null}
      {region.lines.some(({ kind }) => kind === "crisis") ? null : (
        <ListRow subtitle={KIND_LABELS.crisis} title="Call your local emergency number" />
      )}
    </ListGroup>
  );
}
