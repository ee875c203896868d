import type { ScreenDefinitions } from "./screenDefinitions";

export const storeConnectionScreens: ScreenDefinitions = {};
