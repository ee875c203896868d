import { screen } from "@testing-library/react-native";
import { insertCrash } from "../../../test/insertFeedback";
import { insertProject, insertRelease } from "../../../test/insertRecords";
import {
  insertAnalyticsDays,
  insertPerfMetric,
  insertVersionState,
} from "../../../test/insertStoreMetrics";
import {
  createTestDevice,
  pressButton,
  renderApp,
} from "../../../test/renderApp";

async function arrangeProject() {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database, { storeAppId: "6450000001" });
  const openScreen = (
    name: "Analytics" | "Performance" | "Versions" | "ProjectOverview",
  ) => renderApp(services, { name, params: { projectId } });
  return { database, projectId, openScreen };
}

test.each(["Analytics", "Performance", "Versions"] as const)(
  "%s asks for a key when it has no data",
  async name => {
    const { openScreen } = await arrangeProject();

    await openScreen(name);

    expect(await screen.findByText("Connect the App Store")).toBeOnTheScreen();
  },
);

test("shows a missing crash rate as not reported, not as zero", async () => {
  const { database, projectId, openScreen } = await arrangeProject();
  await insertAnalyticsDays(database, projectId, ["2027-01-08"], {
    sessions: 90,
  });

  await openScreen("Analytics");

  expect(
    await screen.findByRole("button", { name: /Crash rate/ }),
  ).toHaveTextContent(/Not reported/);
});

test("names a device that the store reports only by its identifier", async () => {
  const { database, projectId, openScreen } = await arrangeProject();
  await insertPerfMetric(database, projectId, {
    device: "iPhone15,4",
    deviceName: "iPhone15,4",
  });

  await openScreen("Performance");

  expect(
    await screen.findByRole("button", { name: "Device: iPhone 15" }),
  ).toBeOnTheScreen();
});

test("labels the time of an observed state as seen", async () => {
  const { database, projectId, openScreen } = await arrangeProject();
  await insertVersionState(database, projectId, { state: "IN_REVIEW" });

  await openScreen("Versions");

  expect(await screen.findByText(/^Seen · Today/)).toBeOnTheScreen();
});

test("offers to mark the release of a live version", async () => {
  const { database, projectId, openScreen } = await arrangeProject();
  await insertRelease(database, projectId);
  await insertVersionState(database, projectId);
  await openScreen("Versions");

  await pressButton("Mark released");

  expect(await screen.findByText(/Mark 2\.4/)).toBeOnTheScreen();
});

test("counts only the project's new beta entries on the overview", async () => {
  const { database, projectId, openScreen } = await arrangeProject();
  await insertCrash(database, projectId);
  await insertCrash(database, await insertProject(database));

  await openScreen("ProjectOverview");

  expect(await screen.findByText("1 new")).toBeOnTheScreen();
});
