import { APP_ID, createStoreHarness } from "../../../test/createStoreHarness";
import { versionStates } from "../../database/schema/store";

async function createVersionHarness() {
  const harness = await createStoreHarness();
  async function observeStates(...states: string[]) {
    for (const state of states) {
      harness.clock.advance(3_600_000);
      harness.store.setVersionState(APP_ID, "2.4", state);
      await harness.refresh("versions");
    }
  }
  const readTimeline = () =>
    harness.database.reader
      .select()
      .from(versionStates)
      .orderBy(versionStates.changedAt);
  return { ...harness, observeStates, readTimeline };
}

test("builds a timeline from the dates that the store has", async () => {
  const { store, refresh, readTimeline } = await createVersionHarness();
  store.getApp(APP_ID).versions.push({
    version: "2.3",
    state: "READY_FOR_DISTRIBUTION",
    createdDate: "2026-12-01T10:00:00Z",
    submittedDate: "2026-12-10T10:00:00Z",
    releasedDate: "2026-12-12T10:00:00Z",
    whatsNew: {},
  });

  await refresh("versions");

  expect(await readTimeline()).toMatchObject([
    { state: "PREPARE_FOR_SUBMISSION", isObserved: false },
    { state: "WAITING_FOR_REVIEW", isObserved: false },
    {
      state: "READY_FOR_DISTRIBUTION",
      isObserved: false,
      changedAt: "2026-12-12T10:00:00.000Z",
    },
  ]);
});

test("records a change once, with the time at which it was seen", async () => {
  const { observeStates, readTimeline } = await createVersionHarness();

  await observeStates("PREPARE_FOR_SUBMISSION", "IN_REVIEW", "IN_REVIEW");

  expect(await readTimeline()).toMatchObject([
    { state: "PREPARE_FOR_SUBMISSION" },
    {
      state: "IN_REVIEW",
      isObserved: true,
      changedAt: "2027-01-10T11:00:00.000Z",
    },
  ]);
});

test("records a state again when the version returns to it", async () => {
  const { observeStates, readTimeline } = await createVersionHarness();
  const states = [
    "PREPARE_FOR_SUBMISSION",
    "IN_REVIEW",
    "REJECTED",
    "IN_REVIEW",
  ];

  await observeStates(...states);

  expect((await readTimeline()).map(event => event.state)).toEqual(states);
});

test("drops the old number of a renumbered version", async () => {
  const { store, refresh, observeStates, readTimeline } =
    await createVersionHarness();
  await observeStates("PREPARE_FOR_SUBMISSION");
  store.getApp(APP_ID).versions[0].version = "3.0";

  await refresh("versions");

  expect(await readTimeline()).toMatchObject([{ version: "3.0" }]);
});
