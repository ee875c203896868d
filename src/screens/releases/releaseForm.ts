import type { TFunction } from "i18next";
import { z } from "zod";
import { FIELD_LIMITS } from "../../api/generated/fieldLimits";
import type { ReleaseFields } from "../../database/releaseWrites";
import type { Release } from "../../domain/records";
import { RELEASE_STATES } from "../../domain/releases";
import { createTextSchema } from "../createTextSchema";

export function getReleaseFormValues(
  release: Release | undefined,
): ReleaseFields {
  return {
    version: release?.version ?? "",
    targetDate: release?.targetDate ?? null,
    state: release?.state ?? "planned",
    notes: release?.notes ?? "",
  };
}

export function createReleaseFormSchema(
  t: TFunction,
  takenVersions: string[],
): z.ZodType<ReleaseFields, ReleaseFields> {
  const limits = FIELD_LIMITS.ReleaseData;
  return z.object({
    version: createTextSchema(t, limits.version)
      .trim()
      .min(1, t("releases.editor.versionRequired"))
      .refine(
        version => !takenVersions.includes(version),
        t("releases.editor.versionTaken"),
      ),
    targetDate: z.string().nullable(),
    state: z.enum(RELEASE_STATES),
    notes: createTextSchema(t, limits.notes),
  });
}
