import common from "./common.json";
import projects from "./projects.json";
import releases from "./releases.json";
import settings from "./settings.json";
import items from "./items.json";
import sync from "./sync.json";
import storeConnection from "./storeConnection.json";
import reviews from "./reviews.json";
import trends from "./trends.json";
import metrics from "./metrics.json";
import inbox from "./inbox.json";
import data from "./data.json";
import system from "./system.json";

export const de = {
  common,
  projects,
  releases,
  settings,
  items,
  sync,
  storeConnection,
  reviews,
  trends,
  metrics,
  inbox,
  data,
  system,
};
