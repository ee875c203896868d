import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { showToast } from "../../components/toast";
import type { Item } from "../../domain/records";
import { useServices } from "../../state/contexts";
import { detachDrafts, type DraftText } from "../../state/drafts";

/** Offers the text that was being typed when sync deleted the record with `ownerId`. */
export function UnsavedTextView({
  ownerId,
  text: { title, body },
  deletedItem,
}: {
  ownerId: string;
  text: DraftText;
  /** The last copy that the screen showed, if it showed one. */
  deletedItem: Item | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard, storage } = useServices();

  function copyText(): void {
    clipboard.setText(`${title}\n\n${body}`.trim());
    showToast({ message: t("common.copied") });
  }

  function openComposer(): void {
    detachDrafts(storage, ownerId, {
      title: title || (deletedItem?.title ?? ""),
      body: body || (deletedItem?.body ?? ""),
    });
    navigation.navigate("ItemComposer", {
      projectId: deletedItem?.projectId,
      kind: deletedItem?.kind,
      draftId: ownerId,
    });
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
          onPress={openComposer}
        />
      </BottomBar>
    </>
  );
}
