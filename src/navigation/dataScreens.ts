import { ExportScreen } from "../screens/importExport/ExportScreen";
import { ImportScreen } from "../screens/importExport/ImportScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import type { ScreenDefinitions } from "./screenDefinitions";

export const dataScreens: ScreenDefinitions = {
  Search: { component: SearchScreen, options: { animation: "fade" } },
  Export: { component: ExportScreen },
  Import: { component: ImportScreen },
};
