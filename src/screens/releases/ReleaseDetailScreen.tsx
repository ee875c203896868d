import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "../../components/Button";
import { QueryView } from "../../components/QueryView";
import { BottomBar, Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { MenuSheet } from "../../components/sheets/MenuSheet";
import { deleteRelease } from "../../database/releaseWrites";
import { useAction } from "../../hooks/useAction";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useDatabase, useServices } from "../../state/contexts";
import { removeDrafts } from "../../state/drafts";
import type { ScreenProps } from "../routes";
import { ChangelogSheet } from "./ChangelogSheet";
import { MarkReleasedSheet } from "./MarkReleasedSheet";
import { ReleaseContent } from "./ReleaseContent";
import { useReleaseDetails } from "./useReleaseDetails";

export function ReleaseDetail({
  releaseId,
  isBesideList,
}: {
  releaseId: string;
  isBesideList?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { storage } = useServices();
  const query = useReleaseDetails(releaseId);
  const { data: project } = useRecord(
    "project",
    query.data?.release.projectId ?? "",
  );
  const [openSheet, setOpenSheet] = useState<
    "menu" | "changelog" | "markReleased" | "delete"
  >();
  const closeSheet = (): void => setOpenSheet(undefined);
  const removeRelease = useAction(async () => {
    await deleteRelease(database, releaseId);
    removeDrafts(storage, releaseId);
    if (!isBesideList) {
      navigation.goBack();
    }
  });

  return (
    <>
      <ScreenHeader
        title={t("releases.release")}
        subtitle={project?.name}
        leading={isBesideList ? "none" : "back"}>
        {query.data && (
          <IconButton
            icon="ellipsis"
            label={t("common.more")}
            onPress={() => setOpenSheet("menu")}
          />
        )}
      </ScreenHeader>
      <QueryView query={query} skeleton={[148, 260]}>
        {details => {
          const { version, state, projectId } = details.release;
          return (
            <>
              <ReleaseContent details={details} />
              <BottomBar>
                <Button
                  grows
                  variant="secondary"
                  label={t(
                    state === "released"
                      ? "releases.changelog.view"
                      : "releases.changelog.generate",
                  )}
                  onPress={() => setOpenSheet("changelog")}
                />
                {state !== "released" && (
                  <Button
                    grows
                    label={t("releases.markReleased.action")}
                    onPress={() => setOpenSheet("markReleased")}
                  />
                )}
              </BottomBar>

              {openSheet === "menu" && (
                <MenuSheet
                  title={version}
                  onClose={closeSheet}
                  actions={[
                    {
                      icon: "pen",
                      label: t("releases.detail.edit"),
                      onPress: () =>
                        navigation.navigate("ReleaseEditor", {
                          projectId,
                          releaseId,
                        }),
                    },
                    {
                      icon: "trash-can",
                      label: t("releases.delete.action"),
                      isDestructive: true,
                      onPress: () => setOpenSheet("delete"),
                    },
                  ]}
                />
              )}
              {openSheet === "changelog" && (
                <ChangelogSheet details={details} onClose={closeSheet} />
              )}
              {openSheet === "markReleased" && (
                <MarkReleasedSheet releaseId={releaseId} onClose={closeSheet} />
              )}
              {openSheet === "delete" && (
                <ConfirmSheet
                  isDestructive
                  title={t("releases.delete.title", { version })}
                  message={t("releases.delete.message")}
                  confirmLabel={t("common.delete")}
                  onConfirm={removeRelease.run}
                  onClose={closeSheet}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </>
  );
}

export function ReleaseDetailScreen({
  route,
}: ScreenProps<"ReleaseDetail">): ReactNode {
  return (
    <Screen>
      <ReleaseDetail releaseId={route.params.releaseId} />
    </Screen>
  );
}
