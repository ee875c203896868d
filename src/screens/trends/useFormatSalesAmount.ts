import { useTranslation } from "react-i18next";
import { useValueFormats } from "../../components/charts/useValueFormats";
import type { SalesAmount } from "../../database/queries/sales";

/** Formats proceeds in `currency`, or units without one, and marks an approximate amount. */
export function useFormatSalesAmount(): (
  total: SalesAmount,
  currency: string | undefined,
) => string {
  const { t } = useTranslation();
  const { count, getMoneyFormat } = useValueFormats();
  return (total, currency) => {
    const { format } = currency ? getMoneyFormat(currency) : count;
    const amount = format(Number(total.amount));
    return total.isApproximate ? t("trends.approximate", { amount }) : amount;
  };
}
