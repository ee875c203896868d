import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { insertProject } from "../../../test/insertRecords";
import { insertSalesReports, TEST_SKU } from "../../../test/insertStoreMetrics";
import { createTestDevice, renderApp } from "../../../test/renderApp";
import type { SalesRow } from "../../domain/records";

const LINKED_FIELDS = { storeAppId: "6450000001", sku: TEST_SKU };

async function arrangeSales(rows: Partial<SalesRow>[]) {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database, LINKED_FIELDS);
  await insertSalesReports(database, ["2027-01-07", "2027-01-08"], rows);
  return { services, database, projectId };
}

async function renderTrends(rows: Partial<SalesRow>[]) {
  const { services, projectId } = await arrangeSales(rows);
  await renderApp(services, { name: "ProjectTrends", params: { projectId } });
}

async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

function stepToPreviousDay() {
  fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
}

test("says how many days have no report", async () => {
  await renderTrends([{ units: 5 }]);

  expect(await screen.findByText(/^28 days have no report/)).toBeOnTheScreen();
});

test("steps through the days with a screen reader's action", async () => {
  await renderTrends([{ units: 5 }]);
  await screen.findByRole("slider");

  stepToPreviousDay();

  expect(screen.getByText("Jan 7: 5")).toBeOnTheScreen();
});

test("names a calendar day without a report", async () => {
  await renderTrends([{ units: 5 }]);
  await selectTab("Calendar view");

  stepToPreviousDay();
  stepToPreviousDay();

  expect(screen.getByText("Jan 6: no report")).toBeOnTheScreen();
});

test("switches proceeds to another currency", async () => {
  await renderTrends([
    { units: 3, proceeds: "6.3" },
    { territory: "JPN", proceeds: "255", currency: "JPY" },
  ]);
  await selectTab("Proceeds");
  await screen.findByLabelText("Proceeds in USD: $12.60");

  await userEvent.press(screen.getByRole("radio", { name: "¥510" }));

  expect(
    await screen.findByLabelText("Proceeds in JPY: ¥510"),
  ).toBeOnTheScreen();
});

test("marks proceeds with a partial refund as approximate", async () => {
  await renderTrends([{ proceeds: "2.1" }, { units: 0, isApproximate: true }]);

  await selectTab("Proceeds");

  expect(
    await screen.findByLabelText("Proceeds in USD: ≈ $4.20"),
  ).toBeOnTheScreen();
});

test("lists sales without a project apart in the all-apps tab", async () => {
  const { services } = await arrangeSales([
    { units: 5 },
    { sku: "OTHER", units: 2 },
  ]);

  await renderApp(services, { name: "Tabs", params: { screen: "Trends" } });

  expect(await screen.findByLabelText("First downloads: 14")).toBeOnTheScreen();
  expect(screen.getByText("Bundles and other apps")).toBeOnTheScreen();
});

test("shows no other app's sales in a project without a store app", async () => {
  const { services, database } = await arrangeSales([{ units: 5 }]);
  const projectId = await insertProject(database, { name: "Side project" });

  await renderApp(services, { name: "ProjectTrends", params: { projectId } });

  expect(await screen.findByText("Connect the App Store")).toBeOnTheScreen();
});

test("withholds the overview's 7-day downloads while a report is missing", async () => {
  const { services, projectId } = await arrangeSales([{ units: 5 }]);

  await renderApp(services, { name: "ProjectOverview", params: { projectId } });

  expect(await screen.findByText("Waiting for reports")).toBeOnTheScreen();
});

test("marks the overview's 30-day proceeds as approximate while a report is missing", async () => {
  const { services, projectId } = await arrangeSales([{ proceeds: "2.1" }]);

  await renderApp(services, { name: "ProjectOverview", params: { projectId } });

  expect(await screen.findByText("≈ $4.20 in 30 days")).toBeOnTheScreen();
});

test("says on the overview how many other currencies have proceeds", async () => {
  const { services, projectId } = await arrangeSales([
    { units: 3, proceeds: "6.3" },
    { proceeds: "255", currency: "JPY" },
    { proceeds: "2", currency: "EUR" },
  ]);

  await renderApp(services, { name: "ProjectOverview", params: { projectId } });

  expect(await screen.findByText(/\$12\.60 \+ 2 currencies/)).toBeOnTheScreen();
});
