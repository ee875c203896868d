import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PermissionDeniedError } from "../../platform/files";
import { useServices } from "../../state/contexts";
import { ConfirmSheet } from "./ConfirmSheet";

/** Explains denied access, and links to the system's settings. */
export function PermissionSheet({
  permission,
  onClose,
}: {
  permission: PermissionDeniedError["permission"];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ConfirmSheet
      title={t(`common.permission.${permission}.title`)}
      message={t(`common.permission.${permission}.message`)}
      confirmLabel={t("common.openSettings")}
      onConfirm={() => system.openAppSettings()}
      onClose={onClose}
    />
  );
}
