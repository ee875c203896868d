import type { ScreenDefinitions } from "./screenDefinitions";

export const syncScreens: ScreenDefinitions = {};
