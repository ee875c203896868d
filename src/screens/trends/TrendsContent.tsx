import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PeriodChips } from "../../components/charts/PeriodChips";
import { QueryView } from "../../components/QueryView";
import { ScrollContent } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { readTrends } from "../../database/queries/trends";
import type { Project } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { SPACING } from "../../theme/tokens";
import { StoreDataGate } from "../storeConnection/StoreDataGate";
import { DASHBOARD_SKELETON } from "../storeOverview/ProjectStoreScreen";
import { SalesCard } from "./SalesCard";
import { SalesTables } from "./SalesTables";
import { useReleaseMarkers } from "./useReleaseMarkers";
import { useTrendsView } from "./useTrendsView";

/** One project's sales, or without `project` those of all apps. */
export function TrendsContent({ project }: { project?: Project }): ReactNode {
  const { t } = useTranslation();
  const [view, changeView] = useTrendsView();
  const markers = useReleaseMarkers(project?.id);
  const { dayCount, measure, preferredCurrency } = view;
  const request = { dayCount, measure, preferredCurrency };
  const sku = project?.sku;
  const query = useDatabaseQuery({
    key: ["trends", project?.id, sku, request],
    dependsOn: ["salesReport", "project"],
    keepsPreviousData: true,
    read: async handle => ({
      trends:
        sku === null ? null : await readTrends(handle, { ...request, sku }),
    }),
  });

  return (
    <QueryView query={query} skeleton={DASHBOARD_SKELETON}>
      {({ trends }) => (
        <StoreDataGate
          category="sales"
          projectId={project?.id}
          hasData={trends !== null}
          emptyState={{
            icon: "chart-simple",
            iconColor: "accent",
            sideIcons: [
              { name: "earth-americas", color: "info" },
              { name: "coins", color: "warningIcon" },
            ],
            title: t("trends.empty.title"),
            message: t("trends.empty.message"),
          }}>
          {refreshControl =>
            trends && (
              <ScrollContent isFullWidth refreshControl={refreshControl}>
                <Column gap="sm">
                  <PeriodChips
                    dayCount={dayCount}
                    onChange={count => changeView({ dayCount: count })}
                  />
                  <View style={styles.columns}>
                    <View style={styles.chart}>
                      <SalesCard
                        trends={trends}
                        markers={markers}
                        view={view}
                        onChangeView={changeView}
                      />
                    </View>
                    <View style={styles.tables}>
                      <SalesTables trends={trends} />
                    </View>
                  </View>
                </Column>
              </ScrollContent>
            )
          }
        </StoreDataGate>
      )}
    </QueryView>
  );
}

// The tables move beside the chart when both fit.
const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  chart: { flexGrow: 3, flexShrink: 1, flexBasis: 420 },
  tables: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
