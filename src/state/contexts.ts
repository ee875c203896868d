import type { StoreApi } from "zustand";
import type { Database } from "../database/database";
import type { Formatters } from "../i18n/formatters";
import type { Services } from "../platform/services";
import { createRequiredContext } from "./createRequiredContext";
import type { Preferences } from "./preferences";

export const [ServicesContext, useServices] =
  createRequiredContext<Services>("services");
export const [DatabaseContext, useDatabase] =
  createRequiredContext<Database>("database");
export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>("formatters");
export const [PreferencesContext, usePreferencesStore] =
  createRequiredContext<StoreApi<Preferences>>("preferences");
