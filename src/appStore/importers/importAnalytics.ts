import { eq } from "drizzle-orm";
import type { SqlHandle } from "../../database/database";
import { getRecordData, readRecords } from "../../database/readRecords";
import { analyticsDays } from "../../database/schema/store";
import type { RecordWriter } from "../../database/writeRecords";
import type { RecordData } from "../../domain/records";
import type { AnalyticsCounts } from "../parsers/analytics";
import { runConcurrently } from "../runConcurrently";
import type {
  AnalyticsInstance,
  AnalyticsRequest,
  StoreApi,
} from "../storeApi";
import {
  writeIfStillLinked,
  type ImportContext,
  type ImportOutcome,
  type ProjectLink,
} from "./importContext";

type DayData = RecordData<"analyticsDay">;

interface KeyedInstance extends AnalyticsInstance {
  /**
   * The key in `processingDates`, such as `downloads:ONGOING:2027-01-05`. It includes
   * the access type, because a snapshot can share its date with an ongoing instance.
   */
  key: string;
}

const UNKNOWN_COUNTS = {
  impressions: null,
  uniqueImpressions: null,
  pageViews: null,
  downloads: null,
  sessions: null,
  crashes: null,
};

/** The latest instance of a report replaces the day's counts, in whatever order instances arrive. */
function applyInstance(
  day: DayData,
  instance: KeyedInstance,
  counts?: AnalyticsCounts,
): DayData {
  const { kind, key, processingDate } = instance;
  if (day.processingDates[key]) {
    return day;
  }
  const isSuperseded = Object.entries(day.processingDates).some(
    ([otherKey, otherDate]) =>
      otherKey.startsWith(`${kind}:`) && otherDate >= processingDate,
  );
  return {
    ...day,
    ...(isSuperseded ? {} : counts),
    processingDates: { ...day.processingDates, [key]: processingDate },
  };
}

async function putInstance(
  writer: RecordWriter,
  projectId: string,
  instance: KeyedInstance,
  countsByDate: Map<string, AnalyticsCounts>,
): Promise<string[]> {
  const getRecordId = (date: string): string => `${projectId}:${date}`;
  const dates = [...countsByDate.keys()];
  const storedDays = await readRecords(
    writer.handle,
    "analyticsDay",
    dates.map(getRecordId),
  );
  const storedByDate = new Map(
    storedDays.map(day => [day.date, getRecordData<"analyticsDay">(day)]),
  );

  const changedDays = dates.flatMap(date => {
    const day = storedByDate.get(date) ?? {
      ...UNKNOWN_COUNTS,
      projectId,
      date,
      processingDates: {},
    };
    const data = applyInstance(day, instance, countsByDate.get(date));
    return data === day ? [] : [{ id: getRecordId(date), data }];
  });
  await writer.put("analyticsDay", changedDays);
  return changedDays.map(day => day.id);
}

/** The records name every instance that covered them, so no device downloads those again. */
async function readImportedKeys(
  handle: SqlHandle,
  projectId: string,
): Promise<Set<string>> {
  const days = await handle
    .select({ processingDates: analyticsDays.processingDates })
    .from(analyticsDays)
    .where(eq(analyticsDays.projectId, projectId));
  return new Set(days.flatMap(day => Object.keys(day.processingDates)));
}

/** An ongoing request delivers new days; an app's first import also asks for the history. */
async function listActiveRequests(
  api: StoreApi,
  appId: string,
): Promise<AnalyticsRequest[]> {
  const requests = await api.listAnalyticsRequests(appId);
  const activeRequests = requests.filter(request => !request.isStopped);
  if (!activeRequests.some(request => request.accessType === "ONGOING")) {
    if (requests.length === 0) {
      await api.createAnalyticsRequest(appId, "ONE_TIME_SNAPSHOT");
    }
    await api.createAnalyticsRequest(appId, "ONGOING");
  }
  return activeRequests;
}

export async function importAnalytics(
  { api, database, onProgress }: ImportContext,
  link: ProjectLink,
): Promise<ImportOutcome> {
  const instances: KeyedInstance[] = [];
  for (const { id, accessType } of await listActiveRequests(api, link.appId)) {
    for (const instance of await api.listAnalyticsInstances(id)) {
      const key = [instance.kind, accessType, instance.processingDate].join(
        ":",
      );
      instances.push({ ...instance, key });
    }
  }
  const importedKeys = await readImportedKeys(database.reader, link.projectId);
  const newInstances = instances
    .filter(({ key }) => !importedKeys.has(key))
    .sort((left, right) =>
      right.processingDate.localeCompare(left.processingDate),
    );

  const changedIds = new Set<string>();
  async function importInstance(instance: KeyedInstance): Promise<void> {
    const countsByDate = await api.getAnalyticsCounts(instance);
    await writeIfStillLinked(database, link, async writer => {
      const ids = await putInstance(
        writer,
        link.projectId,
        instance,
        countsByDate,
      );
      ids.forEach(id => changedIds.add(id));
      return ids.length;
    });
  }
  await runConcurrently(newInstances, importInstance, onProgress);
  return {
    changeCount: changedIds.size,
    isAwaitingStore: instances.length === 0,
  };
}
