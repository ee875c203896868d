// Each function writes one store record with default fields, and returns it.
import { v4 as createUuid } from "uuid";
import type { Database } from "../src/database/database";
import { readRecord } from "../src/database/readRecords";
import { writeRecords } from "../src/database/writeRecords";
import type { RecordData } from "../src/domain/records";

export function insertReview(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"review">> = {},
) {
  return writeRecords(database, async writer => {
    const data: RecordData<"review"> = {
      projectId,
      reviewId: createUuid(),
      rating: 2,
      title: "Widget is a day behind",
      body: "It shows yesterday’s tide.",
      territory: "DEU",
      nickname: "kim",
      createdDate: writer.now,
      responseId: null,
      responseBody: null,
      responseState: "none",
      responseDate: null,
      ...fields,
    };
    const id = `${projectId}:${data.reviewId}`;
    await writer.put("review", [{ id, data }]);
    return (await readRecord(writer.handle, "review", id))!;
  });
}

export function insertCrash(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"betaFeedback">> = {},
) {
  return writeRecords(database, async writer => {
    const data: RecordData<"betaFeedback"> = {
      projectId,
      feedbackId: createUuid(),
      kind: "crash",
      comment: "",
      appVersion: "2.4",
      buildVersion: "88",
      deviceModel: "iPhone15_4",
      osVersion: "26.2",
      createdDate: writer.now,
      screenshots: [],
      crashLog: null,
      crashSignature: "0f3a",
      crashLocation: "StationCache.load",
      exceptionType: "EXC_BREAKPOINT (SIGTRAP)",
      ...fields,
    };
    const id = `${projectId}:${data.feedbackId}`;
    await writer.put("betaFeedback", [{ id, data }]);
    return (await readRecord(writer.handle, "betaFeedback", id))!;
  });
}
