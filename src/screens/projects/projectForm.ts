import type { TFunction } from "i18next";
import { z } from "zod";
import { FIELD_LIMITS } from "../../api/generated/fieldLimits";
import { APP_PLATFORMS } from "../../domain/projects";
import type { Project, RecordData } from "../../domain/records";
import { createTextSchema } from "../createTextSchema";

export type ProjectFormValues = Omit<
  RecordData<"project">,
  "createdAt" | "bundleId"
> & { bundleId: string };

export function getProjectFormValues(
  project: Project | undefined,
): ProjectFormValues {
  return {
    name: project?.name ?? "",
    bundleId: project?.bundleId ?? "",
    storeAppId: project?.storeAppId ?? null,
    sku: project?.sku ?? null,
    iconAssetId: project?.iconAssetId ?? null,
    washColor: project?.washColor ?? null,
    platforms: project?.platforms ?? [],
  };
}

export function createProjectFormSchema(
  t: TFunction,
): z.ZodType<ProjectFormValues, ProjectFormValues> {
  const limits = FIELD_LIMITS.ProjectData;
  return z.object({
    name: createTextSchema(t, limits.name)
      .trim()
      .min(1, t("projects.editor.nameRequired")),
    bundleId: createTextSchema(t, limits.bundleId)
      .trim()
      .regex(/^[\w.-]*$/, t("projects.editor.bundleIdInvalid")),
    storeAppId: z.string().nullable(),
    sku: z.string().nullable(),
    iconAssetId: z.string().nullable(),
    washColor: z.string().nullable(),
    platforms: z.array(z.enum(APP_PLATFORMS)),
  });
}
