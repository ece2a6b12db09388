import { useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SPACING } from "../../design";
import { clampValue } from "../../utils/ordering";
import { SceneIllustration } from "../illustrations";
import { Button, IllustratedMessage, layoutStyles, ScreenFrame, ThemedText } from "../ui";
import PageIndicator from "./PageIndicator";

const PAGES = [
  {
    message:
      "Was today a good day or a challenging one with food? No calories, no meal logs, no rules.",
    sceneName: "sprout",
    title: "One tap a day",
  },
  {
    message: "Good days in a row make a streak. The badges you earn on the way are yours to keep.",
    sceneName: "streak",
    title: "Watch it grow",
  },
  {
    message: "Challenging days are for learning. Progress matters more than perfection.",
    sceneName: "mixed",
    title: "No judgment here",
  },
];
const LAST_PAGE_INDEX = PAGES.length - 1;
const MAX_ILLUSTRATION_SIZE = 260;

/** The three introduction cards. Skip, and Next on the last card, call onFinish. */
export default function IntroPager({ onFinish }) {
  const { fontScale, height, width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const illustrationSize = Math.min(MAX_ILLUSTRATION_SIZE, height / 3 / fontScale);

  function handleScroll({ nativeEvent }) {
    setPageIndex(clampValue(Math.round(nativeEvent.contentOffset.x / width), 0, LAST_PAGE_INDEX));
  }

  function handleNext() {
    if (pageIndex === LAST_PAGE_INDEX) {
      onFinish();
    } else {
      scrollViewRef.current.scrollTo({ animated: !isMotionReduced, x: (pageIndex + 1) * width });
    }
  }

  return (
    <ScreenFrame
      footer={
        <>
          <PageIndicator pageCount={PAGES.length} pageIndex={pageIndex} />
          <Button label="Next" onPress={handleNext} />
        </>
      }
    >
      <View style={[layoutStyles.column, styles.header]}>
        <ThemedText variant="sheetTitle">Lovage</ThemedText>
        <Button label="Skip" onPress={onFinish} variant="plain" />
      </View>
      <ScrollView
        horizontal
        onScroll={handleScroll}
        pagingEnabled
        ref={scrollViewRef}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        testID="intro-pager"
      >
        {PAGES.map(({ message, sceneName, title }) => (
          <ScrollView contentContainerStyle={styles.page} key={title} style={{ width }}>
            <IllustratedMessage
              illustration={<SceneIllustration name={sceneName} size={illustrationSize} />}
              isProminent
              message={message}
              title={title}
            />
          </ScrollView>
        ))}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingRight: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
  page: { flexGrow: 1, paddingHorizontal: SPACING.xl },
});
