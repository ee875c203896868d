import { screen } from "@testing-library/react-native";
import { APP_ID, createStoreHarness } from "../../../test/createStoreHarness";
import { insertProject } from "../../../test/insertRecords";
import { pressButton, renderApp } from "../../../test/renderApp";

const REVIEW_TITLE = "Widget is blank";

async function createGateHarness({ hasReview = false } = {}) {
  const harness = await createStoreHarness();
  if (hasReview) {
    harness.store.addReview(APP_ID, { title: REVIEW_TITLE });
  }
  await harness.controller.refresh();
  const openReviews = (projectId = harness.projectId) =>
    renderApp(harness.services, { name: "ReviewList", params: { projectId } });
  return { ...harness, openReviews };
}

test("offers to connect when there is neither a key nor data", async () => {
  const { controller, openReviews } = await createGateHarness();
  await controller.disconnect();
  await openReviews();

  await pressButton("Connect App Store");

  expect(await screen.findByLabelText("Issuer ID")).toBeOnTheScreen();
});

test("shows the data on a device without the key", async () => {
  const { controller, openReviews } = await createGateHarness({
    hasReview: true,
  });
  await controller.disconnect();

  await openReviews();

  expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  expect(screen.getByText("No key on this device")).toBeOnTheScreen();
});

test("offers to link a project that has no app", async () => {
  const { database, openReviews } = await createGateHarness();

  await openReviews(await insertProject(database));

  expect(
    await screen.findByRole("button", { name: "Link an app" }),
  ).toBeOnTheScreen();
});

test("names the roles that the category needs", async () => {
  const { store, refresh, openReviews } = await createGateHarness();
  store.failWith("role");
  await refresh("reviews");

  await openReviews();

  expect(await screen.findByText(/Reviews need a key with/)).toBeOnTheScreen();
});

test("keeps the old data under a failure's notice", async () => {
  const { store, refresh, openReviews } = await createGateHarness({
    hasReview: true,
  });
  store.failWith("offline");
  await refresh("reviews");

  await openReviews();

  expect(
    await screen.findByText("Can’t reach the App Store"),
  ).toBeOnTheScreen();
  expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
});

test("imports on Refresh when there is no data yet", async () => {
  const { store, openReviews } = await createGateHarness();
  await openReviews();
  store.addReview(APP_ID, { title: REVIEW_TITLE });

  await pressButton("Refresh");

  expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
});

test("names a failed refresh on the overview beside the old figure", async () => {
  const { store, services, projectId, refresh } = await createGateHarness({
    hasReview: true,
  });
  store.failWith("timeout", { category: "reviews" });
  await refresh("reviews");

  await renderApp(services, { name: "ProjectOverview", params: { projectId } });

  expect(
    await screen.findByRole("img", { name: "Couldn’t refresh" }),
  ).toBeOnTheScreen();
});
