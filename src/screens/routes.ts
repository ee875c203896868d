import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ItemKind, ItemStatus } from "../domain/items";
import type { AssetFile } from "../domain/records";
import type { QueueEntry } from "../system/queueEntries";

export type TabRoutes = {
  Projects: undefined;
  Inbox: undefined;
  Trends: undefined;
  Settings: undefined;
};

type ProjectParams = { projectId: string };

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
      ProjectOverview: ProjectParams;
      ProjectEditor: { projectId?: string };
      ItemList: ProjectParams & {
        kind: ItemKind;
        /** Replaces the remembered filters until the user changes one. */
        status?: ItemStatus[];
      };
      ItemDetail: { itemId: string };
      ItemComposer: {
        projectId?: string;
        kind?: ItemKind;
        title?: string;
        body?: string;
        /** Opens the draft that `detachDrafts` stored under this id. */
        draftId?: string;
      };
      ReleaseList: ProjectParams;
      ReleaseDetail: { releaseId: string };
      ReleaseEditor: ProjectParams & { releaseId?: string };
      ReviewList: ProjectParams;
      /** `reviewId` is the record's id, not the store's. */
      ReviewDetail: { reviewId: string };
      ProjectTrends: ProjectParams;
      Analytics: ProjectParams;
      Performance: ProjectParams;
      Versions: ProjectParams;
      BetaFeedbackList: ProjectParams;
      Search: { projectId?: string };
      Export: { projectId?: string };
      Import: undefined;
      SignIn: undefined;
      SyncSettings: undefined;
      RecoveredEdits: undefined;
      StoreConnection: undefined;
      About: undefined;
      /** `reviewId` is the record's id. */
      ReviewReply: { reviewId: string };
      /** `reportId` is the record id of any report in the group. */
      BetaFeedbackDetail: { reportId: string };
      CrashLog: { log: AssetFile };
      ReviewersToTell: { releaseId: string };
      RecoveredEdit: { copyId: string };
      Share: { entry: QueueEntry };
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;
export type Routes = {
  [Name in RouteName]: ReactNavigation.RootParamList[Name];
};
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;
