import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { BarTable, type BarTableRow } from "../../components/charts/BarTable";
import { IconTile } from "../../components/Icon";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Column } from "../../components/Stack";
import type { SalesAmount } from "../../database/queries/sales";
import type { AppSales, Trends } from "../../database/queries/trends";
import { getTerritoryName, toAlpha2 } from "../../i18n/territories";
import { useFormatSalesAmount } from "./useFormatSalesAmount";

const APP_ICON_SIZE = 32;

/** The period's total by app and by territory. */
export function SalesTables({
  trends: { details, apps, territories },
}: {
  trends: Trends;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const formatSalesAmount = useFormatSalesAmount();
  const { currency } = details;
  const detail = currency
    ? t("trends.proceedsIn", { currency })
    : t("trends.units");

  const toFigures = (
    total: SalesAmount,
  ): Pick<BarTableRow, "value" | "valueText"> => ({
    value: Number(total.amount),
    valueText: formatSalesAmount(total, currency),
  });

  function toAppRow({ project, ...total }: AppSales): BarTableRow {
    return project
      ? {
          ...toFigures(total),
          key: project.id,
          label: project.name,
          leading: <ProjectIcon project={project} size={APP_ICON_SIZE} />,
          onPress: () =>
            navigation.navigate("ProjectTrends", { projectId: project.id }),
        }
      : {
          ...toFigures(total),
          key: "other",
          label: t("trends.otherApps"),
          leading: <IconTile name="layer-group" size={APP_ICON_SIZE} />,
        };
  }

  return (
    <Column gap="md">
      {apps && (
        <BarTable
          title={t("trends.apps")}
          detail={detail}
          color="accent"
          rows={apps.map(toAppRow)}
        />
      )}
      <BarTable
        title={t("trends.territories")}
        detail={detail}
        color="accent"
        rows={territories.map(({ key, ...total }) => ({
          ...toFigures(total),
          key,
          label: getTerritoryName(key, i18n.language),
          leading: (
            <AppText
              aria-hidden
              variant="captionMedium"
              color="textMuted"
              isCentered
              style={styles.territoryCode}>
              {toAlpha2(key)}
            </AppText>
          ),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  territoryCode: { minWidth: APP_ICON_SIZE, flexShrink: 0 },
});
