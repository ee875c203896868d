import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { CARD_PADDING, RowGroup } from "../../../components/Card";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { Section } from "../../../components/Section";
import { Column } from "../../../components/Stack";
import { showToast } from "../../../components/toast";
import { Touchable } from "../../../components/Touchable";
import type { ComparedField } from "../../../domain/recoveredEdits";
import { useServices } from "../../../state/contexts";
import { RADII, SPACING } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { FieldValue } from "./FieldValue";

/** Both versions of these can be worth keeping, which takes a copy and a paste. */
const LONG_TEXT_FIELDS: ComparedField[] = ["body", "notes", "changelog"];

interface VersionOptionProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

function VersionOption({
  label,
  isChecked,
  onPress,
  children,
}: PropsWithChildren<VersionOptionProps>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}>
      <View style={[styles.radio, isChecked && styles.checkedRadio]}>
        {isChecked && <Icon name="check" size={11} color="onAccent" />}
      </View>
      <Column grows gap="xs">
        <AppText
          variant="labelMedium"
          color={isChecked ? "accent" : "textMuted"}>
          {label}
        </AppText>
        {children}
      </Column>
    </Touchable>
  );
}

interface FieldChoiceProps {
  field: ComparedField;
  currentValue: unknown;
  recoveredValue: unknown;
  isRestored: boolean;
  onToggle(): void;
}

/** One field's current and recovered values, of which the user keeps one. */
export function FieldChoice({
  field,
  currentValue,
  recoveredValue,
  isRestored,
  onToggle,
}: FieldChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const title = t(`sync.field.${field}`);

  function copyRecoveredText(): void {
    clipboard.setText(String(recoveredValue));
    showToast({ message: t("common.copied") });
  }

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          <VersionOption
            label={t("sync.recovered.current")}
            isChecked={!isRestored}
            onPress={() => isRestored && onToggle()}>
            <FieldValue
              field={field}
              value={currentValue}
              otherValue={recoveredValue}
            />
          </VersionOption>
          <VersionOption
            label={t("sync.recovered.recovered")}
            isChecked={isRestored}
            onPress={() => !isRestored && onToggle()}>
            <FieldValue
              field={field}
              value={recoveredValue}
              otherValue={currentValue}
            />
          </VersionOption>
        </RowGroup>
      </View>
      {LONG_TEXT_FIELDS.includes(field) && !!recoveredValue && (
        <ChipGroup>
          <Chip
            icon="copy"
            label={t("sync.recovered.copyText")}
            onPress={copyRecoveredText}
          />
        </ChipGroup>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flexDirection: "row", gap: SPACING.md, padding: CARD_PADDING },
  radio: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
