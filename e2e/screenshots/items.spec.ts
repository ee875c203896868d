import {
  createItem,
  chooseOption,
  attachFiles,
  dragRow,
  getRow,
  openBugList,
} from "../support/items";
import { releaseNextVersion, returnToTabs } from "../support/feedback";
import {
  createProject,
  fillField,
  openSampleProject,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

const MISSING_ID = "00000000-0000-4000-8000-000000000000";

const LONG_TITLE =
  "TideTimelineProvider.getTimeline(for:in:completion:) returns yesterday’s entries when the phone stays locked across midnight in Low Power Mode while travelling between time zones";

const RICH_BODY = `## What happens
The **medium** widget shows *yesterday’s* tide. See [the docs](https://example.com).

> Reported by two testers.

\`\`\`swift
let timeline = Timeline(entries: entries, policy: .after(nextMidnight))
\`\`\`

| Device | System | Reproduces | Notes |
|---|---|:-:|---|
| iPhone 15 | 18.2 | Yes | Every night |
| iPad mini | 18.1 | No | |

![Lock screen](https://example.com/lock-screen.png)`;

captureScreens("item list", async (page, capture) => {
  await openSampleProject(page);
  await openBugList(page);
  await capture("item-list");
  await dragRow(page, "Chart clips", 125);
  await capture("item-list-swipe");
  await page.mouse.up();
  await capture("item-list-undo");
  await pressButton(page, "Undo");
  await getRow(page, "Wrong station").click({ delay: 700 });
  await getRow(page, "Chart clips").click();
  await capture("item-list-selection");
  await pressButton(page, "Close");
  await pressButton(page, "Status: Unresolved");
  await capture("item-list-filter");
  await page.getByRole("checkbox", { name: "Open" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Severity");
  await page.getByRole("checkbox", { name: "Trivial" }).click();
  await pressButton(page, "Done");
  await capture("item-list-no-match");
});

captureScreens("item detail", async (page, capture) => {
  await openSampleProject(page);
  await openBugList(page);
  await getRow(page, "Widget shows").click();
  await capture("item-detail");
  await attachFiles(page, [
    {
      name: "widget.png",
      mimeType: "image/png",
      buffer: await page.screenshot(),
    },
    {
      name: "console.log",
      mimeType: "text/plain",
      buffer: Buffer.alloc(48_000),
    },
  ]);
  await fillField(
    page,
    "Add a comment",
    "Fixed by reloading the timeline at midnight, see the branch.",
  );
  await page.getByRole("button", { name: "Send comment" }).hover();
  await capture("item-detail-attachments");
  await pressButton(page, /^widget\.png/);
  await capture("item-image-viewer");
  await pressButton(page, "Close");
  await pressButton(page, "Tags: widget");
  await capture("item-tags");
  await pressButton(page, "Done");
  await pressButton(page, /^Effort/);
  await capture("item-effort");
  await page.getByRole("radio", { name: "5" }).click();
  await pressButton(page, "Comment options");
  await pressButton(page, "Edit");
  await capture("item-comment-edit");
  await pressButton(page, "Cancel");
  await pressButton(page, "More");
  await capture("item-menu");
  await pressButton(page, "Delete");
  await capture("item-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Edit title:/);
  await fillField(page, "Description", RICH_BODY);
  await capture("item-edit");
  await pressButton(page, "Save");
  await capture("item-markdown");
});

captureScreens("item composer", async (page, capture) => {
  await page.goto("/?access=denied");
  await createProject(page, "Tide Log");
  await openBugList(page);
  await capture("item-list-empty");
  await pressButton(page, "New bug");
  await capture("item-composer-empty");
  await pressButton(page, "Save");
  await capture("item-composer-invalid");
  await fillField(
    page,
    "Title",
    "Widget is blank after midnight when Low Power Mode is on",
  );
  await fillField(page, "Description", "- [ ] Reproduce on a **device**");
  await chooseOption(page, "Severity", "Major");
  await capture("item-composer");
  await pressButton(page, "Add attachment");
  await pressButton(page, "Choose photos");
  await capture("item-composer-denied");
  await pressButton(page, "Cancel");
  await pressButton(page, "Preview");
  await page.evaluate(() => (globalThis.databaseFault = "write"));
  await pressButton(page, "Save");
  await capture("item-composer-failed");
});

captureScreens("item states", async (page, capture) => {
  for (const recordType of ["item", "project"]) {
    await page.goto(`/?link=fixfinch://${recordType}/${MISSING_ID}`);
    await page.getByText("No longer here").waitFor();
    await capture(`${recordType}-deleted`);
  }

  await page.goto("/?seed=sample&link=fixfinch://new?title=Map");
  await fillField(page, "Title", LONG_TITLE);
  await pressButton(page, "Close");
  await capture("projects-orphaned-draft");

  await releaseNextVersion(page);
  await returnToTabs(page);
  await pressButton(page, /Tide Log/);
  await createItem(page, LONG_TITLE);
  await openBugList(page);
  await capture("item-list-long-title-and-shipped");

  const viewport = page.viewportSize()!;
  await page.setViewportSize({
    width: viewport.height,
    height: viewport.width,
  });
  await page.getByText("Bug added").waitFor({ state: "detached" });
  await capture("item-list-rotated");
  await page.setViewportSize(viewport);
  await getRow(page, "TideTimelineProvider").click();
  await capture("item-detail-long-title");
});
