import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { BottomBar, ScrollContent } from "../../../components/Screen";
import { showToast } from "../../../components/toast";
import type { Item } from "../../../domain/records";
import { useServices } from "../../../state/contexts";
import type { ItemText } from "../fields/itemTextSchema";

/** Offers the text that was being typed when sync deleted its item. */
export function UnsavedTextView({
  text: { title, body },
  deletedItem,
}: {
  text: ItemText;
  /** The last copy that the screen showed, if it showed one. */
  deletedItem: Item | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();

  function copyText(): void {
    clipboard.setText(`${title}\n\n${body}`.trim());
    showToast({ message: t("common.copied") });
  }

  return (
    <>
      <ScrollContent>
        <Notice
          icon="trash-can"
          color="danger"
          title={t("items.deleted.title")}
          message={t("items.deleted.message")}
        />
        <Card>
          {title !== "" && (
            <AppText variant="heading" selectable>
              {title}
            </AppText>
          )}
          {body !== "" && <AppText selectable>{body}</AppText>}
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          grows
          variant="secondary"
          label={t("common.copy")}
          onPress={copyText}
        />
        <Button
          grows
          label={t("items.deleted.saveAsNew")}
          onPress={() =>
            navigation.navigate("ItemComposer", {
              projectId: deletedItem?.projectId,
              kind: deletedItem?.kind,
              title: title || deletedItem?.title,
              body: body || deletedItem?.body,
            })
          }
        />
      </BottomBar>
    </>
  );
}
