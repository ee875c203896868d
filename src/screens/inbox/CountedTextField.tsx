import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { TextField, type TextFieldProps } from "../../components/TextField";
import { useFormatters } from "../../state/contexts";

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
    <TextField
      multiline
      // On the label's line, where the keyboard cannot cover it.
      labelAccessory={
        <AppText variant="caption" color={isTooLong ? "danger" : "textMuted"}>
          {t("inbox.characterCount", {
            length: formatNumber(length),
            limit: formatNumber(limit),
          })}
        </AppText>
      }
      error={
        isTooLong
          ? t("common.errors.tooLong", { limit: formatNumber(limit) })
          : undefined
      }
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180, maxHeight: 280 },
});
