import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { RouteName, ScreenProps } from "../screens/routes";

export type ScreenDefinitions = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** Slides up like a modal, but stays in the stack, where sheets and toasts can cover it. */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 250,
};
