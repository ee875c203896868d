import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import type { RouteName, Routes } from "../screens/routes";
import { dataScreens } from "./dataScreens";
import { inboxScreens } from "./inboxScreens";
import { itemScreens } from "./itemScreens";
import type { ScreenDefinitions } from "./screenDefinitions";
import { storeConnectionScreens } from "./storeConnectionScreens";
import { storeDataScreens } from "./storeDataScreens";
import { syncScreens } from "./syncScreens";
import { systemScreens } from "./systemScreens";
import { Tabs } from "./Tabs";
import { trackerScreens } from "./trackerScreens";

const Stack = createNativeStackNavigator<Routes>();

const SCREENS: ScreenDefinitions = {
  Tabs: { component: Tabs },
  ...trackerScreens,
  ...itemScreens,
  ...syncScreens,
  ...storeConnectionScreens,
  ...storeDataScreens,
  ...inboxScreens,
  ...dataScreens,
  ...systemScreens,
};

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as RouteName}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
