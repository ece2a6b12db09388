import { useState } from "react";
import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { createThemedStyles } from "../../context/theme";
import { selectStyles } from "../ui";
import LockScreen from "./LockScreen";

/**
 * Covers children unless lockStatus is "unlocked". They mount at the first unlock, so a deep link
 * opens nothing before it, and then stay mounted, so a later lock loses no open form.
 */
export default function LockGate({ children, lockStatus, onUnlock }) {
  const styles = useStyles();
  const isCovered = lockStatus !== "unlocked";
  const [wasUnlocked, setWasUnlocked] = useState(!isCovered);

  if (!isCovered && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={selectStyles(styles, "content", { covered: isCovered })}
      >
        {wasUnlocked ? children : null}
      </View>
      {isCovered ? (
        <WindowOverlay>
          <View style={styles.cover}>
            {lockStatus === "locked" ? <LockScreen onUnlock={onUnlock} /> : null}
          </View>
        </WindowOverlay>
      ) : null}
    </>
  );
}

// On iOS, sheets and modal routes are presented above the root view.
function WindowOverlay({ children }) {
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    children
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  cover: { backgroundColor: colors.background, inset: 0, position: "absolute" },
  covered: { opacity: 0, pointerEvents: "none" },
}));
