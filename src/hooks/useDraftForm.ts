import { zodResolver } from "@hookform/resolvers/zod";
import isEqual from "fast-deep-equal";
import { useEffect, useRef } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";
import { getDraftBaseKey, type DraftName } from "../state/drafts";
import { useDraft, useStoredState } from "./useStoredState";

interface DraftFormOptions<Values> {
  draftName: DraftName;
  /** The record's current fields, or the defaults of a new one. */
  savedValues: Values;
  schema: ZodType<Values, Values>;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  hasChanges: boolean;
  /** A field that the user changed has since got another saved value, which saving would replace. */
  hasUnseenEdit: boolean;
  /** Narrows `fields` to those that the user changed. */
  pickChanges<Fields extends object>(fields: Fields): Partial<Fields>;
  /** Call after a successful save. */
  clearDraft(): void;
  /** Returns the form to `savedValues`. */
  discardDraft(): void;
}

function pickFields<Fields extends object>(
  fields: Fields,
  draft: object,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => name in draft),
  ) as Partial<Fields>;
}

/**
 * A form whose changed fields are stored as a draft. The other fields follow
 * `savedValues`, so an edit that syncs in never replaces typed text.
 */
export function useDraftForm<Values extends FieldValues>({
  draftName,
  savedValues,
  schema,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const [draft, storeDraft] = useDraft<Partial<Values>>(draftName, {});
  const [baseValues, storeBaseValues] = useStoredState<Partial<Values>>(
    getDraftBaseKey(draftName),
    {},
  );
  const form = useForm<Values>({
    defaultValues: { ...savedValues, ...draft } as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  // Several fields can change before the next render.
  const latestDraft = useRef(draft);

  useEffect(() => {
    const subscription = form.watch((values, { name }) => {
      if (!name) {
        return;
      }
      const changes: Partial<Values> = {
        ...latestDraft.current,
        [name]: values[name],
      };
      if (isEqual(values[name], savedValues[name])) {
        delete changes[name];
      }
      if (name in changes && !(name in latestDraft.current)) {
        storeBaseValues({
          ...savedValues,
          ...pickFields(baseValues, latestDraft.current),
        });
      }
      latestDraft.current = changes;
      if (Object.keys(changes).length > 0) {
        storeDraft(changes);
      } else {
        storeDraft(undefined);
        storeBaseValues(undefined);
      }
    });
    return () => subscription.unsubscribe();
  }, [form, savedValues, baseValues, storeDraft, storeBaseValues]);

  // As JSON, because `savedValues` is a new object in each render.
  const savedJson = JSON.stringify(savedValues);
  useEffect(() => {
    const values: Values = JSON.parse(savedJson);
    for (const name of Object.keys(values) as Path<Values>[]) {
      if (
        !(name in latestDraft.current) &&
        !isEqual(form.getValues(name), values[name])
      ) {
        form.setValue(name, values[name]);
      }
    }
  }, [form, savedJson]);

  function clearDraft(): void {
    latestDraft.current = {};
    storeDraft(undefined);
    storeBaseValues(undefined);
  }

  return {
    form,
    hasChanges: Object.keys(draft).length > 0,
    hasUnseenEdit: Object.keys(pickFields(baseValues, draft)).some(
      name => !isEqual(baseValues[name], savedValues[name]),
    ),
    pickChanges: fields => pickFields(fields, latestDraft.current),
    clearDraft,
    discardDraft() {
      clearDraft();
      form.reset(savedValues);
    },
  };
}
