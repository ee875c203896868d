import { screen } from "@testing-library/react-native";
import { insertProject } from "../../../test/insertRecords";
import {
  createTestDevice,
  pressButton,
  renderApp,
} from "../../../test/renderApp";

it("opens the same data after a failed start", async () => {
  const { services, database } = await createTestDevice();
  await insertProject(database, { name: "Tide Log" });
  jest
    .spyOn(services, "openSqlConnections")
    .mockRejectedValueOnce(new Error("unable to open database file"));
  await renderApp(services);
  await pressButton("Try again");
  expect(await screen.findByText("Tide Log")).toBeOnTheScreen();
});

it("asks for an update when a newer build wrote the data", async () => {
  const { services } = await createTestDevice();
  const { writer } = await services.openSqlConnections();
  await writer.execute("pragma user_version = 999");
  await renderApp(services);
  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

it("recovers from a screen that throws", async () => {
  const Gradient = () => {
    throw new Error("Render failed");
  };
  const { services, database } = await createTestDevice({
    views: { Gradient, DatePicker: () => null },
  });
  const projectId = await insertProject(database);
  // React logs each error that a boundary catches.
  console.error = () => undefined;
  await renderApp(services, { name: "ProjectOverview", params: { projectId } });
  await screen.findByText("Something went wrong");
  services.views.Gradient = () => null;
  await pressButton("Try again");
  expect(
    await screen.findByRole("button", { name: "New item" }),
  ).toBeOnTheScreen();
});
