import { Suspense, use, type ReactNode } from "react";
import { App } from "../../src/App";
import { createNativeServices } from "../../src/platform/native/createNativeServices";
import { registerAndroidWidgets } from "../../src/platform/native/widgets/androidWidgets";
import { createFakeStore } from "../fakeStore";
import { loadSampleData } from "../sampleData/loadSampleData";

const nativeServices = createNativeServices();
const fakeStore = createFakeStore({
  clock: nativeServices.clock,
  fallbackFetch: nativeServices.fetch,
});
const services = { ...nativeServices, fetch: fakeStore.fetch };
const sampleDataLoaded = loadSampleData(services);

registerAndroidWidgets(services);

function LoadedApp(): ReactNode {
  use(sampleDataLoaded);
  return <App services={services} />;
}

export function SampleApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
