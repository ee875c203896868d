import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { formatServerUrl } from "../../api/serverUrl";
import { AppText } from "../../components/AppText";
import { ConfirmFooter } from "../../components/sheets/ConfirmFooter";
import { Sheet } from "../../components/sheets/Sheet";
import { useAction } from "../../hooks/useAction";
import { useSyncEngine, useSyncStatus } from "../../state/SyncProvider";
import { ServerAddressField, useServerUrlSchema } from "./serverAddress";

interface ServerSheetProps {
  serverUrl: string | undefined;
  onChange(serverUrl: string): void;
  onClose(): void;
}

export function ServerSheet({
  serverUrl = "",
  onChange,
  onClose,
}: ServerSheetProps): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isSignedIn = useSyncStatus(status => status.isSignedIn);
  const form = useForm({
    defaultValues: { serverUrl: formatServerUrl(serverUrl) },
    resolver: zodResolver(z.object({ serverUrl: useServerUrlSchema() })),
  });
  const changeServer = useAction(async (values: { serverUrl: string }) => {
    if (values.serverUrl !== serverUrl) {
      await engine.signOut("keep");
      onChange(values.serverUrl);
    }
    onClose();
  });
  const submitForm = form.handleSubmit(changeServer.run);

  return (
    <Sheet
      title={t("sync.server.changeLabel")}
      onClose={onClose}
      footer={
        <ConfirmFooter
          confirmLabel={t("common.save")}
          onConfirm={submitForm}
          onCancel={onClose}
        />
      }>
      {isSignedIn && (
        <AppText color="textMuted">{t("sync.server.changeWarning")}</AppText>
      )}
      <ServerAddressField
        control={form.control}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
