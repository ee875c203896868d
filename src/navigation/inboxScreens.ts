import type { ScreenDefinitions } from "./screenDefinitions";

export const inboxScreens: ScreenDefinitions = {};
