import {
  createProject,
  expect,
  fillField,
  getVisibleText,
  openSampleProject,
  openTab,
  pressButton,
  test,
} from "./support/test";

for (const timezoneId of ["America/Sao_Paulo", "Pacific/Tongatapu"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("shows the target date that was picked", async ({ page }) => {
      await page.goto("/");
      await createProject(page, "Tide Log");
      await pressButton(page, /^Releases/);
      await pressButton(page, "New release");
      await fillField(page, "Version", "1.0");
      await pressButton(page, /^Target date/);
      await page.getByLabel("Date", { exact: true }).fill("2031-03-12");
      await pressButton(page, "Save");
      await expect(getVisibleText(page, "Mar 12, 2031")).toBeVisible();
    });
  });
}

test("takes the overview's wash from the chosen icon", async ({ page }) => {
  await page.setContent('<body style="background: #a00000">');
  const redIcon = {
    name: "icon.png",
    mimeType: "image/png",
    buffer: await page.screenshot(),
  };
  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto("/");
  await pressButton(page, "New project");
  page.once("filechooser", chooser => chooser.setFiles(redIcon));
  await pressButton(page, "Choose icon");
  await page.getByRole("button", { name: "Change icon" }).waitFor();
  await fillField(page, "Name", "Tide Log");
  await pressButton(page, "Save");
  await expect(
    page.locator('[style*="linear-gradient(rgb(160, 0, 0)"]'),
  ).toBeVisible();
});

test("names the live version in the overview", async ({ page }) => {
  await openSampleProject(page);
  await expect(getVisibleText(page, /· 2\.3 live$/)).toBeVisible();
});

test("deletes a project from its editor", async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Tide Log");
  await pressButton(page, "More");
  await pressButton(page, "Edit project");
  await fillField(page, "Name", "Tide Log 2");
  await pressButton(page, "Delete project");
  await pressButton(page, "Delete");
  await expect(getVisibleText(page, "No projects yet")).toBeVisible();
});

test("keeps the chosen appearance after a restart", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Settings");
  await pressButton(page, /^Appearance/);
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.reload();
  await expect(
    page.getByRole("heading", { name: "Projects", exact: true }),
  ).toHaveCSS("color", "rgb(244, 246, 245)");
});
