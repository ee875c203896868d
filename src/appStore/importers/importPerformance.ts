import {
  writeIfStillLinked,
  type ImportContext,
  type ImportOutcome,
  type ProjectLink,
} from "./importContext";

/** The store returns recent versions only; the records of older ones stay. */
export async function importPerformance(
  { api, database }: ImportContext,
  link: ProjectLink,
): Promise<ImportOutcome> {
  const { projectId } = link;
  const points = await api.getPerformanceMetrics(link.appId);
  // The map drops a point that two platforms both report, which would be rewritten on every refresh.
  const pointsById = new Map(
    points.map(point => [
      [
        projectId,
        point.version,
        point.device,
        point.metric,
        point.percentile,
      ].join(":"),
      point,
    ]),
  );
  const records = [...pointsById].map(([id, point]) => ({
    id,
    data: { ...point, projectId },
  }));
  const changeCount = await writeIfStillLinked(database, link, writer =>
    writer.put("perfMetric", records),
  );
  return { changeCount, isAwaitingStore: points.length === 0 };
}
