import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

/** Says so when an editor opened with a draft, and offers to discard it. */
export function DraftNotice({
  hasChanges,
  onDiscard,
}: {
  hasChanges: boolean;
  onDiscard(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isRestored, setIsRestored] = useState(hasChanges);

  function discardDraft(): void {
    setIsRestored(false);
    onDiscard();
  }

  return (
    isRestored && (
      <Notice
        icon="pen"
        color="info"
        title={t("common.draftRestored")}
        action={{ label: t("common.discardDraft"), onPress: discardDraft }}
      />
    )
  );
}
