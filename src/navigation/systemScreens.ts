import type { ScreenDefinitions } from "./screenDefinitions";

export const systemScreens: ScreenDefinitions = {};
