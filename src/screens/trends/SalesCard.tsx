import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import type { ChartMarker } from "../../components/charts/chartTypes";
import { DayChart } from "../../components/charts/DayChart";
import { useValueFormats } from "../../components/charts/useValueFormats";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stack";
import type { SalesSeries } from "../../database/queries/sales";
import type { OtherUnits, Trends } from "../../database/queries/trends";
import { countUnknownDays } from "../../domain/periods";
import { useLayout } from "../../hooks/useLayout";
import { CurrencyChips } from "./CurrencyChips";
import { useFormatSalesAmount } from "./useFormatSalesAmount";
import type { ChangeTrendsView, TrendsView } from "./useTrendsView";

interface ViewProps {
  view: TrendsView;
  onChangeView: ChangeTrendsView;
}

function ViewControls({ view, onChangeView }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Row wraps gap="sm" style={styles.controls}>
      <View style={styles.measures}>
        <SegmentedControl
          options={[
            { value: "units", label: t("trends.units") },
            { value: "proceeds", label: t("trends.proceeds") },
          ]}
          value={view.measure}
          onChange={measure => onChangeView({ measure })}
        />
      </View>
      <View style={!isWide && styles.chartStyles}>
        <SegmentedControl
          options={[
            { value: "bars", label: t("trends.dayView"), icon: "chart-simple" },
            {
              value: "calendar",
              label: t("trends.calendarView"),
              icon: "calendar",
            },
          ]}
          value={view.chartStyle}
          onChange={chartStyle => onChangeView({ chartStyle })}
        />
      </View>
    </Row>
  );
}

function UnitTiles({
  series,
  otherUnits,
}: {
  series: SalesSeries;
  otherUnits: OtherUnits;
}): ReactNode {
  const { t } = useTranslation();
  const { count } = useValueFormats();
  const knownDayCount = series.days.length - countUnknownDays(series.days);
  return (
    <Column gap="sm">
      <MetricTileRow>
        <MetricTile
          label={t("trends.dailyAverage")}
          value={count.format(Number(series.amount) / knownDayCount)}
          color="accent"
        />
        <MetricTile
          label={t("trends.inAppPurchases")}
          value={count.format(otherUnits.inAppPurchase)}
          color="warningIcon"
        />
      </MetricTileRow>
      <MetricTileRow>
        <MetricTile
          label={t("trends.updates")}
          value={count.format(otherUnits.update)}
          color="info"
        />
        <MetricTile
          label={t("trends.redownloads")}
          value={count.format(otherUnits.redownload)}
          color="accentSecondary"
        />
      </MetricTileRow>
    </Column>
  );
}

export function SalesCard({
  trends: { series, details },
  markers,
  view,
  onChangeView,
}: ViewProps & { trends: Trends; markers: ChartMarker[] }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { count, getMoneyFormat } = useValueFormats();
  const formatSalesAmount = useFormatSalesAmount();
  const { currency } = details;
  return (
    <Card>
      <ViewControls view={view} onChangeView={onChangeView} />
      <DayChart
        key={series.days.length}
        title={
          currency
            ? t("trends.proceedsIn", { currency })
            : t("trends.firstDownloads")
        }
        headline={formatSalesAmount(series, currency)}
        change={series.change}
        days={series.days}
        valueFormat={currency ? getMoneyFormat(currency) : count}
        color="accent"
        markers={markers}
        chartStyle={view.chartStyle}
        plotHeight={isWide ? 260 : undefined}
      />
      {series.isApproximate && (
        <AppText variant="caption" color="warningText">
          {t("trends.approximateNote")}
        </AppText>
      )}
      {details.measure === "units" && (
        <UnitTiles series={series} otherUnits={details.otherUnits} />
      )}
      {details.measure === "proceeds" && details.currencies.length > 1 && (
        <Column gap="xs">
          <CurrencyChips
            currencies={details.currencies}
            currency={details.currency}
            onSelect={preferredCurrency => onChangeView({ preferredCurrency })}
          />
          <AppText variant="caption" color="textMuted">
            {t("trends.currencyNote")}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "space-between" },
  measures: { flexGrow: 100, flexShrink: 1, maxWidth: 400 },
  // Beside the measures it gets no spare width; on a line of its own it fills the line.
  chartStyles: { flexGrow: 1 },
});
