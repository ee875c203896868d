import dayjs from "dayjs";
import { strFromU8 } from "fflate";
import type { i18n as I18n } from "i18next";
import type { ReactElement } from "react";
import type { WidgetInfo } from "react-native-android-widget";
import { createI18n } from "../../../i18n/createI18n";
import { resolveLocale } from "../../../i18n/languages";
import { THEMES, type ColorScheme } from "../../../theme/tokens";
import type { FileSystem } from "../../files";
import type { Services } from "../../services";
import { SHARED_DIRECTORY } from "../../system";
import {
  SNAPSHOT_VERSION,
  type SnapshotProject,
  type SystemSnapshot,
  type WidgetKind,
} from "../../systemSnapshot";
import { EmptyWidget, SnapshotWidget } from "./SnapshotWidget";
import type { WidgetColors } from "./WidgetParts";

export type WidgetServices = Pick<
  Services,
  "files" | "storage" | "clock" | "locale"
>;

/** The snapshot's texts come translated. The few others follow the system, like the launcher around them. */
export function createWidgetI18n({ locale }: WidgetServices): I18n {
  return createI18n(resolveLocale("system", locale.getLanguageTags()).language);
}

export const SNAPSHOT_PATH = `${SHARED_DIRECTORY}/snapshot.json`;

/** By the class names in SnapshotWidgets.kt. */
export const WIDGET_KINDS: Record<string, WidgetKind> = {
  StatusWidget: "status",
  CountdownWidget: "countdown",
  StagedWidget: "staged",
  RatingWidget: "rating",
  ReviewsWidget: "reviews",
  DownloadsWidget: "downloads",
};

/** The storage key of the project that the user chose for a widget. */
export function getProjectKey(widgetId: number): string {
  return `widget:${widgetId}:projectId`;
}

/** None before the app's first launch, and for a snapshot of another version. */
export async function readSnapshotProjects(
  files: FileSystem,
): Promise<SnapshotProject[]> {
  if (!(await files.getSize(SNAPSHOT_PATH))) {
    return [];
  }
  const snapshot: SystemSnapshot = JSON.parse(
    strFromU8(await files.readBytes(SNAPSHOT_PATH)),
  );
  return snapshot.version === SNAPSHOT_VERSION ? snapshot.projects : [];
}

/** Both themes, because the launcher switches between them without asking the app. */
export async function renderWidget(
  services: WidgetServices,
  widget: Omit<WidgetInfo, "screenInfo">,
): Promise<Record<ColorScheme, ReactElement>> {
  const { files, storage, clock } = services;
  const projects = await readSnapshotProjects(files);
  const chosenId = storage.getString(getProjectKey(widget.widgetId));
  const project = projects.find(({ id }) => id === chosenId) ?? projects[0];

  function renderTheme(scheme: ColorScheme): ReactElement {
    const colors = THEMES[scheme].colors as WidgetColors;
    return project ? (
      <SnapshotWidget
        projectName={project.name}
        content={project.widgets[WIDGET_KINDS[widget.widgetName]!]}
        today={dayjs(clock.now()).format("YYYY-MM-DD")}
        size={widget}
        colors={colors}
      />
    ) : (
      <EmptyWidget
        message={createWidgetI18n(services).t("system.widgets.noProjects")}
        colors={colors}
      />
    );
  }
  return { light: renderTheme("light"), dark: renderTheme("dark") };
}
