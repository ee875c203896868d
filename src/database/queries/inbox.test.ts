import { openTestDatabase } from "../../../test/createTestServices";
import { insertCrash, insertReview } from "../../../test/insertFeedback";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../../test/insertRecords";
import { createTestClock } from "../../../test/testClock";
import {
  getBetaKey,
  getReviewKey,
  type FeedbackKey,
} from "../../domain/feedback";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import type { Database } from "../database";
import { markReleased } from "../releaseWrites";
import {
  dismissFeedback,
  linkFeedback,
  reopenRegression,
  unlinkFeedback,
} from "../triageWrites";
import { writeRecords } from "../writeRecords";
import { countInboxEntries, readInboxPage } from "./inbox";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CHANGELOG_TEXT = {
  date: "January 10, 2027",
  headings: { feature: "New", bug: "Fixed", idea: "Improved" },
};
const REPLY = { responseState: "published", responseBody: "Thanks" } as const;

/** Also checks that the tab's count agrees with the list. */
async function readInbox(database: Database) {
  const page = { after: undefined, limit: 100 };
  const entries = await readInboxPage(database.reader, "all", page);
  expect((await countInboxEntries(database.reader)).all).toBe(entries.length);
  return entries;
}

async function createProject() {
  const clock = createTestClock();
  const database = await openTestDatabase({ clock });
  const projectId = await insertProject(database);

  async function linkNewItem(key: FeedbackKey, fields = {}) {
    const itemId = await insertItem(database, projectId, fields);
    await linkFeedback(database, key, itemId);
    return itemId;
  }

  /** Links the feedback to a bug that ships in 2.4 an hour later, and waits another hour. */
  async function shipFix(key: FeedbackKey) {
    const itemId = await linkNewItem(key, { staged: true });
    clock.advance(HOUR_MS);
    const releaseId = await insertRelease(database, projectId);
    await markReleased(database, releaseId, "resolve", CHANGELOG_TEXT);
    clock.advance(HOUR_MS);
    return itemId;
  }

  const getDaysAgo = (dayCount: number) =>
    new Date(clock.now() - dayCount * DAY_MS).toISOString();
  return { clock, database, projectId, linkNewItem, shipFix, getDaysAgo };
}

describe("new feedback", () => {
  it("leaves out what was old or answered at the first import", async () => {
    const { database, projectId, getDaysAgo } = await createProject();
    await insertReview(database, projectId, { createdDate: getDaysAgo(15) });
    await insertCrash(database, projectId, { createdDate: getDaysAgo(15) });
    await insertReview(database, projectId, REPLY);
    const { id } = await insertReview(database, projectId, {
      createdDate: getDaysAgo(13),
    });
    expect(await readInbox(database)).toMatchObject([{ id }]);
  });

  it("dates the first import by the reviews, not by the project", async () => {
    const { clock, database, projectId, getDaysAgo } = await createProject();
    clock.advance(700 * DAY_MS);
    await insertReview(database, projectId, { createdDate: getDaysAgo(300) });
    expect(await readInbox(database)).toEqual([]);
  });

  it("keeps reviews that arrived while the user was away for months", async () => {
    const { clock, database, projectId, getDaysAgo } = await createProject();
    await insertReview(database, projectId);
    clock.advance(100 * DAY_MS);
    await insertReview(database, projectId, { createdDate: getDaysAgo(60) });
    expect(await readInbox(database)).toHaveLength(2);
  });

  it("hides a dismissed review, even on a slow clock", async () => {
    const { database, projectId, getDaysAgo } = await createProject();
    const review = await insertReview(database, projectId, {
      createdDate: getDaysAgo(-1),
    });
    await dismissFeedback(database, getReviewKey(review), review.createdDate);
    expect(await readInbox(database)).toEqual([]);
  });

  it("restores an entry when its dismissal is undone", async () => {
    const { database, projectId } = await createProject();
    const review = await insertReview(database, projectId);
    const key = getReviewKey(review);
    const undo = await dismissFeedback(database, key, review.createdDate);
    await undo();
    expect(await readInbox(database)).toHaveLength(1);
  });

  it("hides a linked review until it is unlinked", async () => {
    const { database, projectId, linkNewItem } = await createProject();
    const key = getReviewKey(await insertReview(database, projectId));
    await linkNewItem(key);
    expect(await readInbox(database)).toEqual([]);
    await unlinkFeedback(database, key);
    expect(await readInbox(database)).toHaveLength(1);
  });

  it("returns feedback whose item was deleted", async () => {
    const { database, projectId, linkNewItem } = await createProject();
    const crash = await insertCrash(database, projectId);
    const itemId = await linkNewItem(getBetaKey(crash));
    await writeRecords(database, writer => writer.delete("item", [itemId]));
    expect(await readInbox(database)).toHaveLength(1);
  });

  it("pages through mixed entries with equal dates, each once", async () => {
    const { database, projectId, getDaysAgo, shipFix } = await createProject();
    await shipFix(getReviewKey(await insertReview(database, projectId)));
    await shipFix(getBetaKey(await insertCrash(database, projectId)));
    await insertCrash(database, projectId);
    for (const dayCount of [0, 1, 1, 2]) {
      const createdDate = getDaysAgo(dayCount);
      await insertReview(database, projectId, { createdDate });
      await insertCrash(database, projectId, {
        createdDate,
        crashSignature: null,
      });
    }

    const entries: FeedbackEntry[] = [];
    for (let pageIndex = 0; pageIndex < 5; pageIndex++) {
      const page = { after: entries.at(-1), limit: 3 };
      entries.push(...(await readInboxPage(database.reader, "all", page)));
    }
    expect(entries).toHaveLength(10);
    expect(entries).toEqual(await readInbox(database));
  });
});

describe("crashes", () => {
  it("groups one signature into an entry with a count and the devices", async () => {
    const { clock, database, projectId } = await createProject();
    await insertCrash(database, projectId, { deviceModel: "iPhone14_4" });
    await insertCrash(database, projectId, { deviceModel: null });
    clock.advance(HOUR_MS);
    const report = await insertCrash(database, projectId);
    const deviceModels = expect.arrayContaining(["iPhone14_4", "iPhone15_4"]);
    expect(await readInbox(database)).toMatchObject([
      { group: { report, reportCount: 3, deviceModels } },
    ]);
  });

  it("keeps one signature apart in two projects", async () => {
    const { database, projectId } = await createProject();
    await insertCrash(database, projectId);
    await insertCrash(database, await insertProject(database));
    expect(await readInbox(database)).toHaveLength(2);
  });

  it("keeps each unparsable log as its own entry", async () => {
    const { database, projectId } = await createProject();
    await insertCrash(database, projectId, { crashSignature: null });
    await insertCrash(database, projectId, { crashSignature: null });
    expect(await readInbox(database)).toHaveLength(2);
  });

  it("joins a later crash to the linked bug", async () => {
    const { clock, database, projectId, linkNewItem } = await createProject();
    await linkNewItem(getBetaKey(await insertCrash(database, projectId)));
    clock.advance(HOUR_MS);
    await insertCrash(database, projectId);
    expect(await readInbox(database)).toEqual([]);
  });

  it("returns a dismissed group when it crashes again", async () => {
    const { clock, database, projectId } = await createProject();
    const crash = await insertCrash(database, projectId);
    await dismissFeedback(database, getBetaKey(crash), crash.createdDate);
    clock.advance(HOUR_MS);
    await insertCrash(database, projectId);
    expect(await readInbox(database)).toMatchObject([
      { group: { reportCount: 2 } },
    ]);
  });

  it.each(["2.4", "2.4.0", "2.10"])(
    "reports only a crash in %s after the fix in 2.4 as a regression",
    async appVersion => {
      const { database, projectId, shipFix } = await createProject();
      await shipFix(getBetaKey(await insertCrash(database, projectId)));
      const { id } = await insertCrash(database, projectId, { appVersion });
      expect(await readInbox(database)).toMatchObject([
        { id, group: { reportCount: 1 }, fix: { version: "2.4" } },
      ]);
    },
  );

  it.each(["2.3.9", null])(
    "reports no regression for a crash in version %s",
    async appVersion => {
      const { database, projectId, shipFix } = await createProject();
      await shipFix(getBetaKey(await insertCrash(database, projectId)));
      await insertCrash(database, projectId, { appVersion });
      expect(await readInbox(database)).toEqual([]);
    },
  );

  it("ends a regression when its bug is reopened", async () => {
    const { database, projectId, shipFix } = await createProject();
    const crash = await insertCrash(database, projectId);
    const itemId = await shipFix(getBetaKey(crash));
    await insertCrash(database, projectId);
    await reopenRegression(database, itemId, "Crashed again");
    expect(await readInbox(database)).toEqual([]);
  });

  it("hides a dismissed regression", async () => {
    const { database, projectId, shipFix } = await createProject();
    await shipFix(getBetaKey(await insertCrash(database, projectId)));
    const crash = await insertCrash(database, projectId);
    await dismissFeedback(database, getBetaKey(crash), crash.createdDate);
    expect(await readInbox(database)).toEqual([]);
  });
});

describe("fixed reviews", () => {
  it("lists an old, answered review once its item ships", async () => {
    const { database, projectId, getDaysAgo, shipFix } = await createProject();
    const review = await insertReview(database, projectId, {
      ...REPLY,
      createdDate: getDaysAgo(400),
      responseDate: getDaysAgo(399),
    });
    const itemId = await shipFix(getReviewKey(review));
    expect(await readInbox(database)).toMatchObject([
      { id: review.id, item: { id: itemId }, fix: { version: "2.4" } },
    ]);
  });

  it("drops a review that was answered after the release", async () => {
    const { database, projectId, shipFix } = await createProject();
    const review = await insertReview(database, projectId);
    await shipFix(getReviewKey(review));
    await writeRecords(database, writer =>
      writer.update("review", [review.id], {
        ...REPLY,
        responseDate: writer.now,
      }),
    );
    expect(await readInbox(database)).toEqual([]);
  });

  it("announces nothing when the item shipped in another app", async () => {
    const { database, projectId } = await createProject();
    const review = await insertReview(database, projectId);
    const otherProjectId = await insertProject(database);
    const itemId = await insertItem(database, otherProjectId, { staged: true });
    await linkFeedback(database, getReviewKey(review), itemId);
    const releaseId = await insertRelease(database, otherProjectId);
    await markReleased(database, releaseId, "resolve", CHANGELOG_TEXT);
    expect(await readInbox(database)).toEqual([]);
  });

  it("announces nothing for an item of a planned release", async () => {
    const { database, projectId, linkNewItem } = await createProject();
    const releaseId = await insertRelease(database, projectId);
    const review = await insertReview(database, projectId);
    await linkNewItem(getReviewKey(review), { releaseId, status: "resolved" });
    expect(await readInbox(database)).toEqual([]);
  });

  it("announces nothing for a won't-fix item", async () => {
    const { database, projectId, shipFix } = await createProject();
    const review = await insertReview(database, projectId);
    const itemId = await shipFix(getReviewKey(review));
    await writeRecords(database, writer =>
      writer.update("item", [itemId], { status: "wontFix" }),
    );
    expect(await readInbox(database)).toEqual([]);
  });
});
