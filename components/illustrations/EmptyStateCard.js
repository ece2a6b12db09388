import { Card, IllustratedMessage, SpringIn, useLayoutMode } from "../ui";
import SceneIllustration from "./SceneIllustration";

/** children is an optional button that says what to do next. */
export default function EmptyStateCard({ children, message, title }) {
  const { isCompact } = useLayoutMode();

  return (
    <Card>
      <IllustratedMessage
        illustration={
          <SpringIn>
            <SceneIllustration name="seeds" size={isCompact ? 120 : 168} />
          </SpringIn>
        }
        message={message}
        title={title}
      />
      {children}
    </Card>
  );
}
