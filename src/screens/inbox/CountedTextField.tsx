import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Stack";
import { TextField, type TextFieldProps } from "../../components/TextField";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

/** Accepts text past `limit` and says so, because cutting a paste would lose its end. */
export function CountedTextField({
  limit,
  ...props
}: TextFieldProps & { value: string; limit: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { length } = props.value.trim();
  const isTooLong = length > limit;
  return (
    <Column gap="sm">
      <TextField
        multiline
        error={
          isTooLong
            ? t("common.errors.tooLong", { limit: formatNumber(limit) })
            : undefined
        }
        style={styles.input}
        {...props}
      />
      <AppText
        variant="caption"
        color={isTooLong ? "danger" : "textMuted"}
        style={styles.counter}>
        {t("inbox.characterCount", {
          length: formatNumber(length),
          limit: formatNumber(limit),
        })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180, maxHeight: 280 },
  // On the label's line, where the keyboard cannot cover it.
  counter: { position: "absolute", top: 0, right: SPACING.xs },
});
