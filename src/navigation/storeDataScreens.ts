import type { ScreenDefinitions } from "./screenDefinitions";

export const storeDataScreens: ScreenDefinitions = {};
