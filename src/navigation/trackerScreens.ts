import { ProjectEditorScreen } from "../screens/projects/ProjectEditorScreen";
import { ProjectOverviewScreen } from "../screens/projects/ProjectOverviewScreen";
import { ReleaseDetailScreen } from "../screens/releases/ReleaseDetailScreen";
import { ReleaseEditorScreen } from "../screens/releases/ReleaseEditorScreen";
import { ReleaseListScreen } from "../screens/releases/ReleaseListScreen";
import { AboutScreen } from "../screens/settings/AboutScreen";
import { EDITOR_OPTIONS, type ScreenDefinitions } from "./screenDefinitions";

export const trackerScreens: ScreenDefinitions = {
  ProjectOverview: { component: ProjectOverviewScreen },
  ProjectEditor: { component: ProjectEditorScreen, options: EDITOR_OPTIONS },
  ReleaseList: { component: ReleaseListScreen },
  ReleaseDetail: { component: ReleaseDetailScreen },
  ReleaseEditor: { component: ReleaseEditorScreen, options: EDITOR_OPTIONS },
  About: { component: AboutScreen },
};
