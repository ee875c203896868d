import { BetaDetailScreen } from "../screens/beta/BetaDetailScreen";
import { BetaListScreen } from "../screens/beta/BetaListScreen";
import { CrashLogScreen } from "../screens/beta/CrashLogScreen";
import { ReplyScreen } from "../screens/reviews/ReplyScreen";
import { ReviewDetailScreen } from "../screens/reviews/ReviewDetailScreen";
import { ReviewListScreen } from "../screens/reviews/ReviewListScreen";
import { ReviewersToTellScreen } from "../screens/inbox/ReviewersToTellScreen";
import type { AssetFile } from "../domain/records";
import { EDITOR_OPTIONS, type ScreenDefinitions } from "./screenDefinitions";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `reviewId` is the record's id. */
      ReviewReply: { reviewId: string };
      /** `reportId` is the record id of any report in the group. */
      BetaFeedbackDetail: { reportId: string };
      CrashLog: { log: AssetFile };
      ReviewersToTell: { releaseId: string };
    }
  }
}

export const inboxScreens: ScreenDefinitions = {
  ReviewList: { component: ReviewListScreen },
  ReviewDetail: { component: ReviewDetailScreen },
  ReviewReply: { component: ReplyScreen, options: EDITOR_OPTIONS },
  ReviewersToTell: { component: ReviewersToTellScreen },
  BetaFeedbackList: { component: BetaListScreen },
  BetaFeedbackDetail: { component: BetaDetailScreen },
  CrashLog: { component: CrashLogScreen },
};
