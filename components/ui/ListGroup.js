import { Children, Fragment } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import SectionLabel from "./SectionLabel";

/** A card of rows with dividers between them, under an optional title. */
export default function ListGroup({ children, title }) {
  const styles = useStyles();
  const rows = Children.toArray(children);

  if (rows.length === 0) {
    return null;
  }

  return (
    <View style={styles.group}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View style={styles.divider} /> : null}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
  },
  divider: { backgroundColor: colors.divider, height: 1 },
  group: { gap: SPACING.xs },
}));
