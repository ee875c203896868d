import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/TextField";
import { BottomBar, ScrollContent } from "../../../components/Screen";
import { updateItems } from "../../../database/itemWrites";
import { saveConflictCopy } from "../../../database/saveConflictCopy";
import type { Item } from "../../../domain/records";
import { useAction } from "../../../hooks/useAction";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { useDatabase } from "../../../state/contexts";
import { ItemTextFields } from "../fields/ItemTextFields";
import { createItemTextSchema, type ItemText } from "../fields/itemTextSchema";
import { DiscardButton } from "./DiscardButton";

export function ItemTextEditor({
  item,
  autoFocus,
  onClose,
}: {
  item: Item;
  autoFocus: keyof ItemText | undefined;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();
  const { form, hasChanges, hasUnseenEdit, pickChanges, clearDraft } =
    useDraftForm<ItemText>({
      draftName: `item:${item.id}`,
      savedValues: { title: item.title, body: item.body },
      schema: createItemTextSchema(t),
    });
  const [saveError, setSaveError] = useState<string>();

  function closeEditor(): void {
    clearDraft();
    onClose();
  }

  const saveText = useAction(
    async (text: ItemText) => {
      if (hasUnseenEdit) {
        await saveConflictCopy(database, "item", item.id);
      }
      await updateItems(database, [item.id], pickChanges(text));
      closeEditor();
    },
    { runsOnce: true, onError: error => setSaveError(getErrorMessage(error)) },
  );

  return (
    <>
      <ScrollContent>
        <ItemTextFields
          control={form.control}
          kind={item.kind}
          autoFocus={autoFocus}
          onSubmitTitle={() => form.setFocus("body")}
        />
      </ScrollContent>
      <BottomBar>
        {saveError !== undefined && (
          <View style={styles.error}>
            <FieldError message={saveError} />
          </View>
        )}
        <DiscardButton hasChanges={hasChanges} onDiscard={closeEditor} />
        <Button
          grows
          label={t("common.save")}
          onPress={form.handleSubmit(text => saveText.run(text))}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  error: { width: "100%" },
});
