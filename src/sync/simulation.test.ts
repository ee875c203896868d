import { randomInt } from "node:crypto";
import { strFromU8 } from "fflate";
import { findMarkers, Simulation } from "../../test/sync/Simulation";
import { sortEnvelopes, TEST_EMAIL } from "../../test/sync/TestDevice";
import type { RecordData } from "../domain/records";

const STEP_COUNT = 2000;
const TIMEOUT_MS = 300_000;

// The test's name holds the seed. SIMULATION_SEEDS=7,8 repeats those runs.
const SEEDS = process.env.SIMULATION_SEEDS?.split(",").map(Number) ?? [
  randomInt(2 ** 31),
];

describe.each(SEEDS)(
  `three devices after ${STEP_COUNT} random steps (seed %i)`,
  seed => {
    const simulation = new Simulation(seed);
    beforeAll(() => simulation.run(STEP_COUNT), TIMEOUT_MS);

    it("hold the same records as the server", async () => {
      for (const device of simulation.devices) {
        expect(await device.readAllEnvelopes()).toEqual(
          sortEnvelopes(simulation.serverRecords),
        );
      }
    });

    it("have an empty queue", async () => {
      for (const device of simulation.devices) {
        expect(await device.countQueued()).toEqual({ pending: 0, failed: 0 });
      }
    });

    it("have lost no text that a user saved", () => {
      const markers = findMarkers(simulation.serverRecords);

      expect(simulation.expectedMarkers.size).toBeGreaterThan(100);
      expect(
        [...simulation.expectedMarkers].filter(marker => !markers.has(marker)),
      ).toEqual([]);
    });

    it("have uploaded the file of every attachment", () => {
      const { assets } = simulation.server.getAccount(TEST_EMAIL)!;
      const attachments = simulation.serverRecords
        .filter(record => record.type === "attachment" && !record.deleted)
        .map(record => record.data as RecordData<"attachment">);

      expect(
        attachments.map(({ assetId }) =>
          strFromU8(assets.get(assetId) ?? new Uint8Array()),
        ),
      ).toEqual(attachments.map(({ fileName }) => fileName));
    });
  },
);
