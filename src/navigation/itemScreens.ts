import type { ScreenDefinitions } from "./screenDefinitions";

export const itemScreens: ScreenDefinitions = {};
