import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { Routes } from "../screens/routes";
import { AnalyticsScreen } from "../screens/analytics/AnalyticsScreen";
import { BetaDetailScreen } from "../screens/beta/BetaDetailScreen";
import { BetaListScreen } from "../screens/beta/BetaListScreen";
import { CrashLogScreen } from "../screens/beta/CrashLogScreen";
import { ExportScreen } from "../screens/importExport/ExportScreen";
import { ImportScreen } from "../screens/importExport/ImportScreen";
import { ReviewersToTellScreen } from "../screens/inbox/ReviewersToTellScreen";
import { ItemComposerScreen } from "../screens/items/composer/ItemComposerScreen";
import { ItemDetailScreen } from "../screens/items/detail/ItemDetailScreen";
import { ItemListScreen } from "../screens/items/list/ItemListScreen";
import { PerformanceScreen } from "../screens/performance/PerformanceScreen";
import { ProjectEditorScreen } from "../screens/projects/ProjectEditorScreen";
import { ProjectOverviewScreen } from "../screens/projects/ProjectOverviewScreen";
import { ReleaseDetailScreen } from "../screens/releases/ReleaseDetailScreen";
import { ReleaseEditorScreen } from "../screens/releases/ReleaseEditorScreen";
import { ReleaseListScreen } from "../screens/releases/ReleaseListScreen";
import { ReplyScreen } from "../screens/reviews/ReplyScreen";
import { ReviewDetailScreen } from "../screens/reviews/ReviewDetailScreen";
import { ReviewListScreen } from "../screens/reviews/ReviewListScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import { AboutScreen } from "../screens/settings/AboutScreen";
import { ShareScreen } from "../screens/share/ShareScreen";
import { StoreConnectionScreen } from "../screens/storeConnection/StoreConnectionScreen";
import { RecoveredEditScreen } from "../screens/sync/recovery/RecoveredEditScreen";
import { RecoveredEditsScreen } from "../screens/sync/recovery/RecoveredEditsScreen";
import { SignInScreen } from "../screens/sync/signIn/SignInScreen";
import { SyncSettingsScreen } from "../screens/sync/SyncSettingsScreen";
import { ProjectTrendsScreen } from "../screens/trends/ProjectTrendsScreen";
import { VersionsScreen } from "../screens/versions/VersionsScreen";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<Routes>();

/** Slides up like a modal, but stays in the stack, where sheets and toasts can cover it. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 250,
};

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ProjectOverview" component={ProjectOverviewScreen} />
      <Stack.Screen
        name="ProjectEditor"
        component={ProjectEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="ReleaseList" component={ReleaseListScreen} />
      <Stack.Screen name="ReleaseDetail" component={ReleaseDetailScreen} />
      <Stack.Screen
        name="ReleaseEditor"
        component={ReleaseEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen
        name="ItemComposer"
        component={ItemComposerScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="ProjectTrends" component={ProjectTrendsScreen} />
      <Stack.Screen name="Analytics" component={AnalyticsScreen} />
      <Stack.Screen name="Performance" component={PerformanceScreen} />
      <Stack.Screen name="Versions" component={VersionsScreen} />
      <Stack.Screen name="ReviewList" component={ReviewListScreen} />
      <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
      <Stack.Screen
        name="ReviewReply"
        component={ReplyScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="ReviewersToTell" component={ReviewersToTellScreen} />
      <Stack.Screen name="BetaFeedbackList" component={BetaListScreen} />
      <Stack.Screen name="BetaFeedbackDetail" component={BetaDetailScreen} />
      <Stack.Screen name="CrashLog" component={CrashLogScreen} />
      <Stack.Screen name="StoreConnection" component={StoreConnectionScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
      <Stack.Screen name="RecoveredEdits" component={RecoveredEditsScreen} />
      <Stack.Screen name="RecoveredEdit" component={RecoveredEditScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen
        name="Share"
        component={ShareScreen}
        options={EDITOR_OPTIONS}
      />
    </Stack.Navigator>
  );
}
