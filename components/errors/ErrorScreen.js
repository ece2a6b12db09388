import { SceneIllustration } from "../illustrations";
import { Button, IllustratedMessage, Screen } from "../ui";

const CONTENT_BY_CAUSE = {
  failed: {
    message:
      "Nothing has been changed or removed. Try again, and check that your phone has some free space.",
    title: "Lovage couldn’t open your history",
  },
  newerSchema: {
    message:
      "Your history was saved by a newer version of Lovage. It’s safe, and it opens again once you update the app.",
    title: "Lovage needs an update",
  },
  render: {
    message: "This screen couldn’t be shown. Everything you saved is still on your phone.",
    title: "Something went wrong",
  },
};

/** cause is a key of CONTENT_BY_CAUSE. */
export default function ErrorScreen({ cause, onRetry }) {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <IllustratedMessage
        illustration={<SceneIllustration name="flower" />}
        isProminent
        {...CONTENT_BY_CAUSE[cause]}
      />
    </Screen>
  );
}
