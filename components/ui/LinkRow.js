import { router } from "expo-router";
import ListRow from "./ListRow";

/** A ListRow that opens the route at href. */
export default function LinkRow({ href, ...rowProps }) {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
