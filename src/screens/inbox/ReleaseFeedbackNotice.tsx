import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { INBOX_RECORD_TYPES } from "../../database/queries/inbox";
import { countFixedReviews } from "../../database/queries/shippedFeedback";
import type { Release } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

/** Leads from a released release to the reviewers who have not heard of it. */
export function ReleaseFeedbackNotice({
  release,
}: {
  release: Release;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count = 0 } = useDatabaseQuery({
    key: ["reviewersToTellCount", release.id],
    dependsOn: INBOX_RECORD_TYPES,
    read: handle => countFixedReviews(handle, release.id),
  });
  return (
    count > 0 && (
      <Notice
        icon="reply"
        color="accent"
        title={t("inbox.release.title", { count })}
        message={t("inbox.release.message")}
        action={{
          label: t("inbox.release.action"),
          onPress: () =>
            navigation.navigate("ReviewersToTell", { releaseId: release.id }),
        }}
      />
    )
  );
}
