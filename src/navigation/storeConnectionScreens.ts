import { StoreConnectionScreen } from "../screens/storeConnection/StoreConnectionScreen";
import type { ScreenDefinitions } from "./screenDefinitions";

export const storeConnectionScreens: ScreenDefinitions = {
  StoreConnection: { component: StoreConnectionScreen },
};
