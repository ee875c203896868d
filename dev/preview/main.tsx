// The browser preview. docs/development.md lists its URL parameters.
import { createRoot } from "react-dom/client";
import { App } from "../../src/App";
import { loadLargeData } from "../sampleData/loadLargeData";
import { loadSampleData } from "../sampleData/loadSampleData";
import { createPreviewServices } from "./createPreviewServices";
import { addDatabaseFaults, type DatabaseFault } from "./databaseFault";
import { applyFontScale } from "./fontScale";

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const services = await createPreviewServices(parameters);
  if (parameters.has("seed")) {
    await loadSampleData(services);
  }
  if (parameters.get("seed") === "large") {
    await loadLargeData(services);
  }
  applyFontScale(Number(parameters.get("fontScale") ?? 1));
  globalThis.databaseFault = (parameters.get("fault") ?? undefined) as
    | DatabaseFault
    | undefined;
  createRoot(document.getElementById("root")!).render(
    <App services={addDatabaseFaults(services)} />,
  );
}

startPreview();
