import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { PlainInput } from "../../components/TextField";
import { createThemedStyles } from "../../theme/useTheme";
import { RADII, SPACING, TOUCH_TARGET } from "../../theme/tokens";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({
  value,
  placeholder,
  autoFocus,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row grows style={styles.field}>
      <Icon name="magnifying-glass" color="textMuted" />
      <PlainInput
        autoFocus={autoFocus}
        role="searchbox"
        label={t("data.search.label")}
        placeholder={placeholder}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="circle-xmark"
          variant="plain"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
  },
}));
