import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  createTestDevice,
  pressButton,
  renderApp,
} from "../../../test/renderApp";

const SETTINGS = { name: "Tabs", params: { screen: "Settings" } };

it("follows the system's language", async () => {
  const { services } = await createTestDevice({
    locale: { getLanguageTags: () => ["de-AT"] },
  });
  await renderApp(services, SETTINGS);
  expect(
    await screen.findByRole("heading", { name: "Einstellungen" }),
  ).toBeOnTheScreen();
});

it("changes the language at once", async () => {
  const { services } = await createTestDevice();
  await renderApp(services, SETTINGS);
  await pressButton(/^Language/);
  await userEvent.press(await screen.findByRole("radio", { name: "日本語" }));
  expect(
    await screen.findByRole("heading", { name: "設定" }),
  ).toBeOnTheScreen();
});

it("moves the screen reader's focus into a sheet that opens", async () => {
  const { services } = await createTestDevice();
  const moveFocus = jest.spyOn(services.system, "moveScreenReaderFocus");
  await renderApp(services, SETTINGS);
  await pressButton(/^Appearance/);
  await waitFor(() => expect(moveFocus).toHaveBeenCalledTimes(1));
});
