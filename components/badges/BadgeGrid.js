import { Grid, useLayoutMode } from "../ui";
import BadgeGridItem from "./BadgeGridItem";

export default function BadgeGrid({ badges, onOpenBadge }) {
  const layoutMode = useLayoutMode();

  return (
    <Grid columnCount={getColumnCount(layoutMode)}>
      {badges.map((badge) => (
        <BadgeGridItem badge={badge} key={badge.id} onOpenBadge={onOpenBadge} />
      ))}
    </Grid>
  );
}

function getColumnCount({ isCompact, isLargeText }) {
  if (!isLargeText) {
    return 3;
  }

  return isCompact ? 1 : 2;
}
