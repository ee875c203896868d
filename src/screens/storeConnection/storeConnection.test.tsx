import { screen, userEvent } from "@testing-library/react-native";
import { strToU8 } from "fflate";
import {
  createFakeStore,
  TEST_CREDENTIALS,
  TEST_KEY_FILE_NAME,
} from "../../../dev/fakeStore";
import { createPickedFile } from "../../../dev/standIns/pickedFile";
import { createStoreHarness } from "../../../test/createStoreHarness";
import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
} from "../../../test/renderApp";
import { createTestClock } from "../../../test/testClock";
import { loadCredentials } from "../../appStore/credentials";

async function openFormAndImport(fileName: string, text: string) {
  const clock = createTestClock();
  const store = createFakeStore({ clock });
  const { services } = await createTestDevice({ clock, fetch: store.fetch });
  services.pickers.pickFiles = async () => [
    await createPickedFile(services.files, fileName, strToU8(text)),
  ];
  await renderApp(services, { name: "StoreConnection" });
  await pressButton(/Import \.p8 file/);
  return { services, store };
}

test("names a file that is not a key", async () => {
  await openFormAndImport("notes.txt", "Meeting notes");

  expect(await screen.findByText(/“notes.txt” isn’t a key/)).toBeOnTheScreen();
});

test("shows a malformed issuer ID beside its field, and sends nothing", async () => {
  const { store } = await openFormAndImport(
    TEST_KEY_FILE_NAME,
    TEST_CREDENTIALS.privateKeyPem,
  );
  await fillField("Issuer ID", "12345");

  await pressButton("Test");

  expect(await screen.findByText(/Enter the issuer ID/)).toBeOnTheScreen();
  expect(store.requests).toEqual([]);
});

test("gives each category its own message", async () => {
  const { controller, services, store } = await createStoreHarness();
  store.failWith("role", { category: "sales" });
  store.failWith("timeout", { category: "reviews" });
  await controller.refresh();

  await renderApp(services, { name: "StoreConnection" });

  expect(await screen.findByText(/Sales need a key with/)).toBeOnTheScreen();
  expect(screen.getByText(/took too long to answer/)).toBeOnTheScreen();
});

test("removes the key after a confirmation", async () => {
  const { controller, services } = await createStoreHarness();
  await controller.refresh();
  await renderApp(services, { name: "StoreConnection" });

  await pressButton("Remove key");
  await pressButton("Remove");

  expect(await screen.findByLabelText("Issuer ID")).toBeOnTheScreen();
  expect(await loadCredentials(services.keychain)).toBeNull();
});

test("fills in a new project from the app that it is linked to", async () => {
  const { controller, services } = await createStoreHarness();
  await controller.refresh();
  await renderApp(services, { name: "ProjectEditor", params: {} });

  await pressButton(/Not linked/);
  await userEvent.press(
    await screen.findByRole("radio", { name: /Loaf Timer/ }),
  );

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Loaf Timer");
});
