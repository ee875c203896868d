import { RecoveredEditScreen } from "../screens/sync/recovery/RecoveredEditScreen";
import { RecoveredEditsScreen } from "../screens/sync/recovery/RecoveredEditsScreen";
import { SignInScreen } from "../screens/sync/signIn/SignInScreen";
import { SyncSettingsScreen } from "../screens/sync/SyncSettingsScreen";
import { EDITOR_OPTIONS, type ScreenDefinitions } from "./screenDefinitions";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RecoveredEdit: { copyId: string };
    }
  }
}

export const syncScreens: ScreenDefinitions = {
  SignIn: { component: SignInScreen, options: EDITOR_OPTIONS },
  SyncSettings: { component: SyncSettingsScreen },
  RecoveredEdits: { component: RecoveredEditsScreen },
  RecoveredEdit: { component: RecoveredEditScreen },
};
