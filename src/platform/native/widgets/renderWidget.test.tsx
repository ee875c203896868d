import { render, screen, userEvent } from "@testing-library/react-native";
import { strToU8 } from "fflate";
import type { WidgetInfo } from "react-native-android-widget";
// What the library sends to native code. It throws for a view that a widget cannot hold.
import {
  buildWidgetTree,
  type WidgetTree,
} from "react-native-android-widget/src/api/build-widget-tree";
import { createSnapshotContext } from "../../../../test/createSnapshotContext";
import { createTestServices } from "../../../../test/createTestServices";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../../../test/insertRecords";
import { createTestClock } from "../../../../test/testClock";
import { openDatabase } from "../../../database/database";
import { readSnapshot } from "../../../system/readSnapshot";
import {
  getProjectKey,
  renderWidget,
  SNAPSHOT_PATH,
  WIDGET_KINDS,
  type WidgetServices,
} from "./renderWidget";
import { WidgetConfiguration } from "./WidgetConfiguration";

const SIZES = {
  small: { width: 160, height: 170 },
  medium: { width: 340, height: 170 },
  large: { width: 340, height: 360 },
  extraLarge: { width: 700, height: 360 },
};

function buildWidgetInfo(widgetName: string, size = SIZES.small) {
  return { widgetName, widgetId: 7, ...size } as WidgetInfo;
}

/** Tide Log is the last used project. It has ten open bugs and a release in two days. */
async function createDevice() {
  const clock = createTestClock("2027-01-10T12:00:00");
  const services = createTestServices({ clock });
  const database = await openDatabase(services);
  await insertProject(database, { name: "Chord Atlas" });
  clock.advance(1000);
  const projectId = await insertProject(database);
  await insertRelease(database, projectId, { targetDate: "2027-01-12" });
  for (let index = 0; index < 10; index++) {
    await insertItem(database, projectId, { staged: true });
  }
  const snapshot = await readSnapshot(
    database.reader,
    createSnapshotContext(clock),
  );
  await services.files.writeBytes(
    SNAPSHOT_PATH,
    strToU8(JSON.stringify(snapshot)),
  );
  return { services, clock };
}

interface NodeProps {
  text?: string;
  backgroundColor?: string;
  clickActionData?: { uri?: string };
}

function listProps({ props, children = [] }: WidgetTree): NodeProps[] {
  return [props as NodeProps, ...children.flatMap(listProps)];
}

async function drawWidget(
  services: WidgetServices,
  widgetName: string,
  size = SIZES.small,
) {
  const { light, dark } = await renderWidget(
    services,
    buildWidgetInfo(widgetName, size),
  );
  const nodes = listProps(buildWidgetTree(light));
  return {
    texts: nodes.flatMap(node => node.text ?? []),
    urls: nodes.flatMap(node => node.clickActionData?.uri ?? []),
    backgrounds: [nodes, listProps(buildWidgetTree(dark))].map(
      ([root]) => root?.backgroundColor,
    ),
  };
}

describe.each(Object.entries(SIZES))("at the %s size", (_name, size) => {
  test.each(Object.keys(WIDGET_KINDS))(
    "%s shows its project and has a link",
    async widgetName => {
      const { services } = await createDevice();

      const { texts, urls } = await drawWidget(services, widgetName, size);

      expect(texts[0]).toBe("Tide Log");
      expect(urls[0]).toMatch(/^fixfinch:\/\//);
    },
  );

  test("a widget without a snapshot says what to do", async () => {
    const { texts } = await drawWidget(
      createTestServices(),
      "StatusWidget",
      size,
    );

    expect(texts).toEqual(["Open Fixfinch to add a project."]);
  });
});

test.each([
  ["small", 0],
  ["medium", 3],
  ["large", 4],
  ["extraLarge", 8],
] as const)("the %s size links to %i items", async (sizeName, rowCount) => {
  const { services } = await createDevice();

  const { urls } = await drawWidget(services, "StatusWidget", SIZES[sizeName]);

  expect(urls.filter(url => url.includes("/item/"))).toHaveLength(rowCount);
});

test("draws both themes", async () => {
  const { services } = await createDevice();

  expect((await drawWidget(services, "RatingWidget")).backgrounds).toEqual([
    "#FFFFFF",
    "#151716",
  ]);
});

test("counts down at midnight from the same snapshot", async () => {
  const { services, clock } = await createDevice();
  clock.set("2027-01-11T00:00:01");

  expect((await drawWidget(services, "CountdownWidget")).texts).toEqual(
    expect.arrayContaining(["1", "day to go"]),
  );
});

test("shows the last used project when the chosen one was deleted", async () => {
  const { services } = await createDevice();
  services.storage.set(getProjectKey(7), "deleted");

  expect((await drawWidget(services, "StatusWidget")).texts[0]).toBe(
    "Tide Log",
  );
});

test("shows the project that was chosen in its configuration", async () => {
  const { services } = await createDevice();
  const setResult = jest.fn();
  render(
    <WidgetConfiguration
      services={services}
      widgetInfo={buildWidgetInfo("StatusWidget")}
      renderWidget={() => undefined}
      setResult={setResult}
    />,
  );

  await userEvent.press(
    await screen.findByRole("radio", { name: "Chord Atlas" }),
  );

  expect(setResult).toHaveBeenCalledWith("ok");
  expect((await drawWidget(services, "StatusWidget")).texts[0]).toBe(
    "Chord Atlas",
  );
});
