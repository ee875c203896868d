import type { IconName } from "../../components/Icon";
import type { VersionStage } from "../../domain/versions";
import type { ColorName } from "../../theme/tokens";

export const STAGE_APPEARANCE: Record<
  VersionStage,
  { icon: IconName; color: ColorName }
> = {
  preparing: { icon: "pen", color: "accentSecondary" },
  readyForReview: { icon: "box", color: "accentSecondary" },
  exportCompliance: { icon: "file-shield", color: "warningText" },
  waitingForReview: { icon: "paper-plane", color: "warningText" },
  inReview: { icon: "magnifying-glass", color: "warningText" },
  approved: { icon: "thumbs-up", color: "info" },
  awaitingRelease: { icon: "rocket", color: "info" },
  awaitingContract: { icon: "file-signature", color: "warningText" },
  processing: { icon: "gear", color: "info" },
  preorder: { icon: "calendar", color: "info" },
  live: { icon: "check", color: "accent" },
  rejected: { icon: "xmark", color: "danger" },
  metadataRejected: { icon: "xmark", color: "danger" },
  invalidBuild: { icon: "triangle-exclamation", color: "danger" },
  withdrawn: { icon: "rotate-left", color: "textMuted" },
  removed: { icon: "ban", color: "textMuted" },
  replaced: { icon: "clock-rotate-left", color: "textMuted" },
  unknown: { icon: "question", color: "textMuted" },
};
