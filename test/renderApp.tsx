import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { App } from "../src/App";
import { openDatabase } from "../src/database/database";
import type { Services } from "../src/platform/services";
import type { RouteName, Routes } from "../src/screens/routes";
import { createTestServices } from "./createTestServices";

export type Route = {
  [Name in RouteName]: { name: Name; params?: Routes[Name] };
}[RouteName];

/**
 * A device with an open database for arranging and checking records. Running
 * screens do not see writes made through `database`: arrange first, then render.
 */
export async function createTestDevice(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  return { services, database: await openDatabase(services) };
}

/** Starts the whole app with `routes` pushed over the tabs. Call it again, after `screen.unmount()`, for a restart. */
export async function renderApp(services: Services, ...routes: Route[]) {
  const stack =
    routes[0]?.name === "Tabs" ? routes : [{ name: "Tabs" }, ...routes];
  render(<App services={services} initialState={{ routes: stack }} />);
  await act(async () => undefined);
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Replaces the field's text. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
