import { useQuery } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { EditableLocalization } from "../../appStore/whatsNew";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { ConfirmFooter } from "../../components/sheets/ConfirmFooter";
import { Sheet } from "../../components/sheets/Sheet";
import { SheetRow } from "../../components/sheets/SheetRow";
import { Skeleton } from "../../components/Skeleton";
import { showToast } from "../../components/toast";
import { compareVersions } from "../../domain/releases";
import { useAction } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { useStoreErrorMessage } from "../../hooks/useStoreErrorMessage";

interface SendProps {
  releaseVersion: string;
  text: string;
  onClose(): void;
}

/** A locale that the store adds later shows as its code. */
function getLanguageName(t: TFunction, locale: string): string {
  return t(`inbox.whatsNew.locales.${locale}`, { defaultValue: locale });
}

function describeVersion(
  t: TFunction,
  { version, platform }: EditableLocalization,
): string {
  return t("inbox.whatsNew.version", {
    version,
    platform: t(`inbox.whatsNew.platforms.${platform}`, {
      defaultValue: platform,
    }),
  });
}

function ConfirmationSheet({
  target,
  releaseVersion,
  text,
  onClose,
}: SendProps & { target: EditableLocalization }): ReactNode {
  const { t } = useTranslation();
  const { sendWhatsNew } = useStoreActions();
  const getErrorMessage = useStoreErrorMessage();
  const { version, whatsNew } = target;
  const language = getLanguageName(t, target.locale);
  const send = useAction(
    async () => {
      await sendWhatsNew(target.id, text);
      showToast({ message: t("inbox.whatsNew.sent", { language }) });
      onClose();
    },
    {
      onError: error =>
        showToast({ message: getErrorMessage(error), isError: true }),
    },
  );
  return (
    <Sheet
      title={t("inbox.whatsNew.confirm.title", { version })}
      onClose={onClose}
      footer={
        <ConfirmFooter
          confirmLabel={t("inbox.whatsNew.confirm.action")}
          isLoading={send.isRunning}
          onConfirm={send.run}
          onCancel={onClose}
        />
      }>
      {compareVersions(version, releaseVersion) !== 0 && (
        <Notice
          icon="triangle-exclamation"
          color="warningIcon"
          title={t("inbox.whatsNew.confirm.otherVersion", {
            releaseVersion,
            version,
          })}
        />
      )}
      <AppText color="textMuted">
        {t(
          whatsNew
            ? "inbox.whatsNew.confirm.replaces"
            : "inbox.whatsNew.confirm.isEmpty",
          { language },
        )}
      </AppText>
      {whatsNew !== "" && (
        <Card>
          <AppText selectable>{whatsNew}</AppText>
        </Card>
      )}
    </Sheet>
  );
}

/** Reads the editable version's locales each time it opens, so that the confirmation shows the current text. */
export function SendWhatsNewSheet({
  appId,
  ...props
}: SendProps & { appId: string }): ReactNode {
  const { t } = useTranslation();
  const { listEditableLocalizations } = useStoreActions();
  const getErrorMessage = useStoreErrorMessage();
  const [target, setTarget] = useState<EditableLocalization>();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["editableLocalizations", appId],
    queryFn: () => listEditableLocalizations(appId),
  });

  function renderContent(): ReactNode {
    if (isFetching) {
      return <Skeleton blockHeights={[48, 48]} />;
    }
    if (!data) {
      return (
        <Notice
          icon="circle-exclamation"
          color="danger"
          title={t("inbox.whatsNew.loadFailed")}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      );
    }
    if (data.length === 0) {
      return (
        <Notice
          icon="lock"
          color="textMuted"
          title={t("inbox.whatsNew.noVersion.title")}
          message={t("inbox.whatsNew.noVersion.message")}
        />
      );
    }
    return data.map(localization => (
      <SheetRow
        key={localization.id}
        icon="globe"
        label={getLanguageName(t, localization.locale)}
        description={describeVersion(t, localization)}
        onPress={() => setTarget(localization)}
      />
    ));
  }

  return target ? (
    <ConfirmationSheet {...props} target={target} />
  ) : (
    <Sheet title={t("inbox.whatsNew.chooseLocale")} onClose={props.onClose}>
      <View>{renderContent()}</View>
    </Sheet>
  );
}
