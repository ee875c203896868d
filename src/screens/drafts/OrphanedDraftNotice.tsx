import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import type { SqlHandle } from "../../database/database";
import { readRecord } from "../../database/readRecords";
import { extractTitle } from "../../domain/feedbackItem";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useServices } from "../../state/contexts";
import {
  detachDrafts,
  listDraftOwners,
  readDraftText,
  removeDrafts,
  type DraftOwner,
} from "../../state/drafts";

async function findMissingIds(
  handle: SqlHandle,
  owners: DraftOwner[],
): Promise<string[]> {
  const missingIds = new Set<string>();
  for (const { type, id } of owners) {
    if (!type || !(await readRecord(handle, type, id))) {
      missingIds.add(id);
    }
  }
  return [...missingIds];
}

/** Offers the drafts that no editor can open any more, and removes those without text. */
export function OrphanedDraftNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storage } = useServices();
  // Under another screen, a draft may be open in its editor.
  const owners = useIsFocused() ? listDraftOwners(storage) : [];
  const { data: missingIds } = useDatabaseQuery({
    key: ["missingDraftOwners", owners],
    dependsOn: ["project", "item", "release", "review"],
    read: handle => findMissingIds(handle, owners),
  });

  useEffect(() => {
    missingIds
      ?.filter(id => !readDraftText(storage, id))
      .forEach(id => removeDrafts(storage, id));
  }, [missingIds, storage]);

  return missingIds?.map(ownerId => {
    const text = readDraftText(storage, ownerId);
    return (
      text && (
        <Notice
          key={ownerId}
          icon="pen"
          color="info"
          title={t("common.draftRestored")}
          message={extractTitle(text.title || text.body)}
          action={{
            label: t("items.composer.open"),
            onPress() {
              detachDrafts(storage, ownerId, text);
              navigation.navigate("ItemComposer", { draftId: ownerId });
            },
          }}
        />
      )
    );
  });
}
