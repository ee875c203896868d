import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DraftNotice } from "../../components/DraftNotice";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/sheets/Sheet";
import { showToast } from "../../components/toast";
import type { Release } from "../../domain/records";
import {
  cleanWhatsNew,
  convertChangelogToWhatsNew,
  hasRefusedText,
  MAX_WHATS_NEW_LENGTH,
} from "../../domain/whatsNewText";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useDraft } from "../../hooks/useStoredState";
import { useServices } from "../../state/contexts";
import { CountedTextField } from "./CountedTextField";
import { SendWhatsNewSheet } from "./SendWhatsNewSheet";

interface WhatsNewSheetProps {
  release: Release;
  changelog: string;
  onClose(): void;
}

/** The draft outlives a send, because the same text often goes to several locales. */
export function WhatsNewSheet({
  release,
  changelog,
  onClose,
}: WhatsNewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { isConnected } = useStoreConnection();
  const { data: project } = useRecord("project", release.projectId);
  const generatedText = useMemo(
    () => convertChangelogToWhatsNew(changelog),
    [changelog],
  );
  const [draft, setDraft] = useDraft(`whatsNew:${release.id}`, generatedText);
  const [isSending, setIsSending] = useState(false);

  const text = draft.trim();
  const isRefused = hasRefusedText(text);
  const isValid =
    text !== "" && text.length <= MAX_WHATS_NEW_LENGTH && !isRefused;
  const appId = isConnected ? project?.storeAppId : null;

  function copyText(): void {
    clipboard.setText(text);
    showToast({ message: t("common.copied") });
  }

  if (isSending && appId) {
    return (
      <SendWhatsNewSheet
        appId={appId}
        releaseVersion={release.version}
        text={text}
        onClose={() => setIsSending(false)}
      />
    );
  }
  return (
    <Sheet
      title={t("inbox.whatsNew.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            grows
            variant="secondary"
            icon="copy"
            label={t("common.copy")}
            disabled={text === ""}
            onPress={copyText}
          />
          <Button
            grows
            label={t("inbox.whatsNew.send")}
            disabled={!isValid || !appId}
            onPress={() => setIsSending(true)}
          />
        </>
      }>
      <DraftNotice
        hasChanges={draft !== generatedText}
        onDiscard={() => setDraft(undefined)}
      />
      <CountedTextField
        label={t("inbox.whatsNew.label", { version: release.version })}
        limit={MAX_WHATS_NEW_LENGTH}
        value={draft}
        onChangeText={setDraft}
      />
      {isRefused && (
        <Notice
          icon="circle-exclamation"
          color="danger"
          title={t("inbox.whatsNew.refused")}
          action={{
            label: t("common.remove"),
            onPress: () => setDraft(cleanWhatsNew(draft)),
          }}
        />
      )}
      {project && !appId && (
        <AppText variant="label" color="textMuted">
          {t(isConnected ? "inbox.whatsNew.notLinked" : "inbox.whatsNew.noKey")}
        </AppText>
      )}
    </Sheet>
  );
}
