import { LabeledProgress } from "../ui";
import { describeProgress } from "./badgeText";

export default function BadgeProgress({ badge, label }) {
  return (
    <LabeledProgress
      fraction={badge.progress / badge.threshold}
      label={label}
      value={describeProgress(badge)}
    />
  );
}
