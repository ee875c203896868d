import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Sheet } from "../../components/sheets/Sheet";
import { SheetRow } from "../../components/sheets/SheetRow";
import { Row } from "../../components/Stack";
import { StatusGlyph } from "../../components/StatusGlyph";
import { FieldError, PlainInput } from "../../components/TextField";
import { readLinkCandidates } from "../../database/queries/feedbackLinks";
import type { LinkedItem } from "../../domain/feedback";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDatabase } from "../../state/contexts";
import { RADII, SPACING, TOUCH_TARGET } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { describeItem } from "./describeItem";

/** Fixed, so that the search field stays in position while the results change. */
const RESULTS_HEIGHT = 320;

interface ItemPickerProps {
  projectId: string;
  onSelect(item: LinkedItem): void;
}

function ItemPicker({ projectId, onSelect }: ItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const database = useDatabase();
  const [searchText, setSearchText] = useState("");
  const { data: items, isError } = useDatabaseQuery({
    key: ["linkCandidates", projectId, searchText],
    dependsOn: ["item"],
    keepsPreviousData: true,
    read: () => readLinkCandidates(database, projectId, searchText),
  });

  return (
    <>
      <Row gap="sm" style={styles.search}>
        <Icon name="magnifying-glass" color="textMuted" />
        <PlainInput
          label={t("inbox.link.search")}
          placeholder={t("inbox.link.search")}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
      </Row>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.results}>
        {isError && <FieldError message={t("inbox.link.searchFailed")} />}
        {items?.length === 0 && (
          <AppText color="textMuted" isCentered style={styles.empty}>
            {t(searchText ? "inbox.link.noMatch" : "inbox.link.noItems")}
          </AppText>
        )}
        {items?.map(item => (
          <SheetRow
            key={item.id}
            label={item.title}
            description={describeItem(t, item)}
            leading={<StatusGlyph status={item.status} />}
            onPress={() => onSelect(item)}
          />
        ))}
      </ScrollView>
    </>
  );
}

export function LinkItemSheet({
  projectId,
  onSelect,
  onClose,
}: ItemPickerProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("inbox.link.title")} onClose={onClose}>
      <ItemPicker
        projectId={projectId}
        onSelect={item => {
          onClose();
          onSelect(item);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceInset,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
  results: { height: RESULTS_HEIGHT },
  empty: { paddingVertical: SPACING.xl },
}));
