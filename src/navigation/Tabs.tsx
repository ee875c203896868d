import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useLayout } from "../hooks/useLayout";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { ProjectsScreen } from "../screens/projects/ProjectsScreen";
import type { TabRoutes } from "../screens/routes";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TrendsScreen } from "../screens/trends/TrendsScreen";
import { TabButtons, type TabName } from "./TabButtons";
import { useDeepLinks } from "./useDeepLinks";
import { useSystemQueue } from "./useSystemQueue";

const Tab = createBottomTabNavigator<TabRoutes>();

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { isWide } = useLayout();
  return (
    !isWide && (
      <TabButtons
        isVertical={false}
        activeTab={state.routeNames[state.index] as TabName}
        onSelect={tab => navigation.navigate(tab)}
      />
    )
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function Tabs(): ReactNode {
  // The tabs stay mounted under every other screen, so they host the system's listeners.
  useDeepLinks();
  useSystemQueue();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
