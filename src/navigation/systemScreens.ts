import { ShareScreen } from "../screens/share/ShareScreen";
import type { QueueEntry } from "../system/queueEntries";
import { EDITOR_OPTIONS, type ScreenDefinitions } from "./screenDefinitions";
import { SystemAwareTabs } from "./SystemAwareTabs";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Share: { entry: QueueEntry };
    }
  }
}

export const systemScreens: ScreenDefinitions = {
  Tabs: { component: SystemAwareTabs },
  Share: { component: ShareScreen, options: EDITOR_OPTIONS },
};
