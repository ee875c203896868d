import type { ReactNode } from "react";
import { Tabs } from "./Tabs";
import { useDeepLinks } from "./useDeepLinks";
import { useSystemQueue } from "./useSystemQueue";

/** The tabs stay mounted under every other screen, so they host the system's listeners. */
export function SystemAwareTabs(): ReactNode {
  useDeepLinks();
  useSystemQueue();
  return <Tabs />;
}
