import { Card, IllustratedMessage, useLayoutMode } from "../ui";
import SceneIllustration from "./SceneIllustration";

/** children is an optional button that says what to do next. */
export default function EmptyStateCard({ children, message, title }) {
  const { isCompact } = useLayoutMode();

  return (
    <Card>
      <IllustratedMessage
        illustration={<SceneIllustration name="seeds" size={isCompact ? 120 : 168} />}
        message={message}
        title={title}
      />
      {children}
    </Card>
  );
}
