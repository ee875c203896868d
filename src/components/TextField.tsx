import { useState, type ReactNode, type Ref } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { CARD_PADDING } from "./Card";
import { Column, SpreadRow } from "./Stack";

export interface PlainInputProps extends TextInputProps {
  /** Spoken by screen readers. */
  label: string;
  variant?: keyof typeof TYPOGRAPHY;
  ref?: Ref<TextInput>;
}

/** A text input in the theme, without a frame. */
export function PlainInput({
  label,
  variant = "body",
  style,
  ...props
}: PlainInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // On iOS a line height moves the text of a single-line input off centre.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.plain,
        font,
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...props}
    />
  );
}

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return message ? (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  ) : null;
}

export interface TextFieldProps extends PlainInputProps {
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** A framed input under its label, with its error or hint below. */
export function TextField({
  labelAccessory,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <SpreadRow style={styles.note}>
        <AppText aria-hidden variant="labelMedium" color="textMuted">
          {props.label}
        </AppText>
        {labelAccessory}
      </SpreadRow>
      <PlainInput
        style={[
          styles.framed,
          props.multiline && styles.tall,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {!!(error || hint) && (
        <Column style={styles.note}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="caption" color="textMuted">
              {hint}
            </AppText>
          )}
        </Column>
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues>
  extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: { padding: 0, color: colors.text, includeFontPadding: false },
  multiline: { textAlignVertical: "top" },
  framed: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 120 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  note: { paddingHorizontal: SPACING.xs },
}));
