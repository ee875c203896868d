import type { ScreenDefinitions } from "./screenDefinitions";

export const dataScreens: ScreenDefinitions = {};
