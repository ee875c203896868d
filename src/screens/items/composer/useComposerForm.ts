import type { Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v5 as createNameBasedUuid } from "uuid";
import type { ZodType } from "zod";
import { buildItemData } from "../../../domain/items";
import type { AssetFile, RecordData } from "../../../domain/records";
import { useDraftForm, type DraftForm } from "../../../hooks/useDraftForm";
import type { DraftName } from "../../../state/drafts";
import type { Routes } from "../../routes";
import { createItemTextSchema } from "../fields/itemTextSchema";

export type ComposerParams = Routes["ItemComposer"];
export type ComposerValues = RecordData<"item"> & { assets: AssetFile[] };

interface ComposerForm extends DraftForm<ComposerValues> {
  values: ComposerValues;
  setValues(changes: Partial<ComposerValues>): void;
}

/** Each project and each prefilled text has its own draft, so that neither replaces what was typed for another. */
export function getDraftName({
  projectId,
  title,
  body,
  draftId,
}: ComposerParams): DraftName {
  if (draftId) {
    return `detachedItem:${draftId}`;
  }
  if (title || body) {
    const prefill = JSON.stringify([projectId, title, body]);
    return `detachedItem:${createNameBasedUuid(
      prefill,
      createNameBasedUuid.URL,
    )}`;
  }
  return projectId ? `newItem:${projectId}` : "newItem";
}

export function useComposerForm(
  params: ComposerParams,
  defaultProjectId: string,
): ComposerForm {
  const { t } = useTranslation();
  const { kind = "bug", title = "", body = "" } = params;
  const projectId = params.projectId ?? defaultProjectId;
  // The other fields come from pickers, which offer only valid values.
  const schema: ZodType = createItemTextSchema(t).loose();
  const draftForm = useDraftForm<ComposerValues>({
    draftName: getDraftName(params),
    savedValues: {
      // `createItem` sets `createdAt`.
      ...buildItemData({ projectId, kind, title, body, createdAt: "" }),
      assets: [],
    },
    schema: schema as ZodType<ComposerValues, ComposerValues>,
  });
  const { form } = draftForm;
  return {
    ...draftForm,
    values: form.watch(),
    setValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        form.setValue(name as Path<ComposerValues>, value);
      }
    },
  };
}
