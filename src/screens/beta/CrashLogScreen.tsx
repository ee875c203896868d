import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { useShareAsset } from "../../components/assets/useShareAsset";
import { IconButton } from "../../components/Button";
import { Screen, useListPadding } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useAssetFile } from "../../hooks/useAssetFile";
import { SPACING } from "../../theme/tokens";
import type { ScreenProps } from "../routes";
import { CrashLogView, MAX_SHOWN_LOG_BYTES } from "./CrashLogView";

function renderLine({ item: line }: { item: string }): ReactElement {
  return (
    <AppText
      variant="code"
      color={
        /^Thread \d+ Crashed|^Exception Type/.test(line) ? "danger" : "text"
      }
      selectable
      style={styles.line}>
      {/* The log's columns are wider than a phone; without their padding, a frame wraps less. */}
      {line.replace(/\s{2,}|\t/g, "  ") || " "}
    </AppText>
  );
}

function LogLines({
  text,
  isTruncated,
}: {
  text: string;
  isTruncated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const lines = useMemo(() => text.split(/\r?\n/), [text]);
  return (
    <FlashList
      data={lines}
      renderItem={renderLine}
      contentContainerStyle={useListPadding()}
      ListFooterComponent={
        isTruncated ? (
          <AppText color="textMuted">{t("inbox.beta.log.truncated")}</AppText>
        ) : null
      }
    />
  );
}

export function CrashLogScreen({ route }: ScreenProps<"CrashLog">): ReactNode {
  const { log } = route.params;
  const { t } = useTranslation();
  const file = useAssetFile(log.assetId, { downloadsAutomatically: true });
  const share = useShareAsset(log);
  return (
    <Screen>
      <ScreenHeader title={t("inbox.beta.log.title")}>
        {file.status === "ready" && (
          <IconButton
            icon="arrow-up-from-bracket"
            label={t("common.share")}
            onPress={() => share.run(file.path)}
          />
        )}
      </ScreenHeader>
      <CrashLogView log={log}>
        {text => (
          <LogLines
            text={text}
            isTruncated={log.sizeBytes > MAX_SHOWN_LOG_BYTES}
          />
        )}
      </CrashLogView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: SPACING.xs },
});
