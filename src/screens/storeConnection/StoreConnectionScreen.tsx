import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoreIdentity } from "../../appStore/credentials";
import { QueryView } from "../../components/QueryView";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Skeleton } from "../../components/Skeleton";
import { useProjects } from "../../hooks/useProjects";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useStoreRefreshControl } from "../../hooks/useStoreRefresh";
import { AppsSection } from "./AppsSection";
import { ConnectionForm } from "./ConnectionForm";
import { ConnectionStatus } from "./ConnectionStatus";
import { KeySection } from "./KeySection";
import { RefreshSection } from "./RefreshSection";

const SKELETON_HEIGHTS = [60, 180, 360];

function ConnectionDetails({
  identity,
}: {
  identity: StoreIdentity;
}): ReactNode {
  const projectsQuery = useProjects();
  const refreshControl = useStoreRefreshControl();
  return (
    <QueryView query={projectsQuery} skeleton={SKELETON_HEIGHTS}>
      {projects => (
        <ScrollContent refreshControl={refreshControl}>
          <ConnectionStatus />
          <AppsSection projects={projects} />
          <RefreshSection />
          <KeySection identity={identity} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function StoreConnectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, identity } = useStoreConnection();
  return (
    <Screen>
      <ScreenHeader title={t("storeConnection.title")} />
      {status === "loading" && <Skeleton blockHeights={SKELETON_HEIGHTS} />}
      {status === "disconnected" && <ConnectionForm />}
      {identity && <ConnectionDetails identity={identity} />}
    </Screen>
  );
}
