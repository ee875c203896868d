import { toCalendarDate } from "../src/domain/calendarDates";
import { createI18n } from "../src/i18n/createI18n";
import { createFormatters } from "../src/i18n/formatters";
import type { Clock } from "../src/platform/services";
import type { SnapshotContext } from "../src/system/readSnapshot";

export function createSnapshotContext(clock: Clock): SnapshotContext {
  const { t } = createI18n();
  return {
    t,
    formatters: createFormatters("en-US", t, clock),
    today: toCalendarDate(clock.now()),
    refreshStatuses: [],
  };
}
