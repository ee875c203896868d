import { AnalyticsScreen } from "../screens/analytics/AnalyticsScreen";
import { PerformanceScreen } from "../screens/performance/PerformanceScreen";
import { ProjectTrendsScreen } from "../screens/trends/ProjectTrendsScreen";
import { VersionsScreen } from "../screens/versions/VersionsScreen";
import type { ScreenDefinitions } from "./screenDefinitions";

export const storeDataScreens: ScreenDefinitions = {
  ProjectTrends: { component: ProjectTrendsScreen },
  Analytics: { component: AnalyticsScreen },
  Performance: { component: PerformanceScreen },
  Versions: { component: VersionsScreen },
};
