import type { TFunction } from "i18next";
import type { LinkedItem } from "../../domain/feedback";
import { joinDetails } from "../../i18n/joinDetails";

/** "Bug · In progress" */
export function describeItem(t: TFunction, item: LinkedItem): string {
  return joinDetails(
    t(`common.kind.${item.kind}`),
    t(`common.status.${item.status}`),
  );
}
