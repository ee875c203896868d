import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { useShareAsset } from "../../components/assets/useShareAsset";
import { CARD_PADDING, RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { Column, Row } from "../../components/Stack";
import {
  extractReadableFrames,
  type ReadableFrame,
} from "../../domain/crashFrames";
import type { AssetFile, BetaFeedback } from "../../domain/records";
import { useFormatters } from "../../state/contexts";
import { CrashLogView } from "./CrashLogView";

const MIN_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 16;

/** Reaches down to the app's own code, which an abort buries under the system's frames. */
function selectTopFrames(frames: ReadableFrame[]): ReadableFrame[] {
  const candidates = frames.slice(0, MAX_FRAME_COUNT);
  const appIndex = candidates.findIndex(frame => frame.isAppExecutable);
  return candidates.slice(0, Math.max(MIN_FRAME_COUNT, appIndex + 2));
}

function LogCard({
  log,
  text,
  path,
}: {
  log: AssetFile;
  text: string;
  path: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const share = useShareAsset(log);
  const frames = selectTopFrames(extractReadableFrames(text));
  return (
    <RowGroup>
      {frames.length > 0 && (
        <Column gap="sm" style={styles.frames}>
          {frames.map(({ symbol, location, isAppExecutable }, index) => (
            <Row key={index} accessible gap="md" style={styles.frame}>
              <AppText variant="code" color="textMuted">
                {index}
              </AppText>
              <Column grows>
                <AppText
                  variant="code"
                  color={isAppExecutable ? "text" : "textMuted"}
                  numberOfLines={3}>
                  {symbol}
                </AppText>
                <AppText
                  variant="caption"
                  color={isAppExecutable ? "accent" : "textMuted"}>
                  {location}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
      )}
      <ListRow
        icon="file-lines"
        title={t("inbox.beta.log.open")}
        value={formatBytes(log.sizeBytes)}
        onPress={() => navigation.navigate("CrashLog", { log })}
      />
      <ListRow
        icon="arrow-up-from-bracket"
        title={t("inbox.beta.log.share")}
        trailing={null}
        onPress={() => share.run(path)}
      />
    </RowGroup>
  );
}

/** The top of a crash's stack, with the ways to its whole log. */
export function CrashedThread({
  report: { crashLog, exceptionType },
}: {
  report: BetaFeedback;
}): ReactNode {
  const { t } = useTranslation();
  if (!crashLog) {
    return (
      <Notice
        icon="file-lines"
        color="textMuted"
        title={t("inbox.beta.log.missing")}
        message={t("inbox.beta.log.missingMessage")}
      />
    );
  }
  return (
    <Section
      title={t("inbox.beta.log.title")}
      detail={exceptionType ?? undefined}>
      <CrashLogView log={crashLog}>
        {(text, path) => <LogCard log={crashLog} text={text} path={path} />}
      </CrashLogView>
    </Section>
  );
}

const styles = StyleSheet.create({
  frames: { padding: CARD_PADDING },
  frame: { alignItems: "flex-start" },
});
