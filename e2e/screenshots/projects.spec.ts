import {
  createProject,
  openSampleProject,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

captureScreens("first project", async (page, capture) => {
  await page.goto("/?access=denied");
  await page.getByText("No projects yet").waitFor();
  await capture("projects-empty");
  await pressButton(page, "Create project");
  await pressButton(page, "Save");
  await capture("project-editor-invalid");
  await pressButton(page, "Choose icon");
  await capture("permission-denied");
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");
  await createProject(
    page,
    "A project with a name that is far too long for one line",
  );
  await capture("overview-new");
  await pressButton(page, /^Releases/);
  await capture("releases-empty");
});

captureScreens("projects", async (page, capture) => {
  await openSampleProject(page);
  await capture("overview");
  await pressButton(page, "More");
  await capture("overview-menu");
  await pressButton(page, "Delete project");
  await capture("project-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "More");
  await pressButton(page, "Edit project");
  await capture("project-editor");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await capture("projects");
  await openTab(page, "Settings");
  await capture("settings");
  await pressButton(page, /About Fixfinch/);
  await capture("about");
});

captureScreens("releases", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Releases/);
  await capture("releases");
  await pressButton(page, /^2\.4/);
  await capture("release");
  await pressButton(page, "Generate changelog");
  await capture("changelog");
  await page.mouse.click(5, 5);
  await pressButton(page, "More");
  await pressButton(page, "Edit release");
  await capture("release-editor");
  await pressButton(page, "Close");
  await pressButton(page, "Mark released");
  await capture("mark-released");
  await pressButton(page, "Mark released");
  await capture("release-shipped");
});

captureScreens("storage failures", async (page, capture) => {
  await page.goto("/?fault=open");
  await page.getByText("Couldn’t open your data").waitFor();
  await capture("start-failed");
  await page.goto("/?fault=read");
  await page.getByText("Couldn’t load this").first().waitFor();
  await capture("load-failed");
});
