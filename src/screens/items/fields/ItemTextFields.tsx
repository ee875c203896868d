import { useState, type ReactNode } from "react";
import { useController, type Control, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Markdown } from "../../../components/markdown/Markdown";
import { Column } from "../../../components/Stack";
import { FieldError, PlainInput } from "../../../components/TextField";
import type { ItemKind } from "../../../domain/items";
import { SPACING, TOUCH_TARGET } from "../../../theme/tokens";
import type { ItemText } from "./itemTextSchema";

interface ItemTextFieldsProps<Values extends ItemText> {
  control: Control<Values>;
  kind: ItemKind;
  autoFocus: keyof ItemText | undefined;
  /** Called by the return key in the title. */
  onSubmitTitle(): void;
}

/** The borderless title and Markdown body. */
export function ItemTextFields<Values extends ItemText>({
  control,
  kind,
  autoFocus,
  onSubmitTitle,
}: ItemTextFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const title = useController({ control, name: "title" as Path<Values> });
  const body = useController({ control, name: "body" as Path<Values> });
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const [hasPreviewed, setHasPreviewed] = useState(false);
  const hasBody = body.field.value !== "";
  const isPreviewing = isPreviewRequested && hasBody;

  function togglePreview(): void {
    setIsPreviewRequested(!isPreviewing);
    setHasPreviewed(true);
  }

  return (
    <Column gap="xs">
      <PlainInput
        ref={title.field.ref}
        label={t("items.text.title")}
        variant="title"
        placeholder={t(`items.text.titlePlaceholder.${kind}`)}
        value={title.field.value}
        autoFocus={autoFocus === "title"}
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text => title.field.onChange(text.replace(/\r?\n/g, " "))}
        onSubmitEditing={onSubmitTitle}
        style={styles.title}
      />
      <FieldError message={title.fieldState.error?.message} />
      {isPreviewing ? (
        <Column style={styles.body}>
          <Markdown
            text={body.field.value}
            onChangeText={body.field.onChange}
          />
        </Column>
      ) : (
        <PlainInput
          ref={body.field.ref}
          label={t("items.text.body")}
          placeholder={t(`items.text.bodyPlaceholder.${kind}`)}
          value={body.field.value}
          autoFocus={autoFocus === "body" || hasPreviewed}
          multiline
          scrollEnabled={false}
          onChangeText={body.field.onChange}
          style={styles.body}
        />
      )}
      <FieldError message={body.fieldState.error?.message} />
      {hasBody && (
        <ChipGroup>
          <Chip
            icon={isPreviewing ? "pen" : "eye"}
            label={t(isPreviewing ? "items.text.write" : "items.text.preview")}
            onPress={togglePreview}
          />
        </ChipGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.sm },
  body: { minHeight: 2 * TOUCH_TARGET },
});
