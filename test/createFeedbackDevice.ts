import type { FakeReview } from "../dev/fakeStore/fakeData";
import { removeCredentials } from "../src/appStore/credentials";
import { reviews } from "../src/database/schema/store";
import { APP_ID, createStoreHarness } from "./createStoreHarness";

/** A connected device whose every store category is fresh, so that starting the app imports nothing. */
export async function createFeedbackDevice() {
  const harness = await createStoreHarness();
  const { store, controller, database, services } = harness;
  await controller.refresh();

  async function importReview(fields?: Partial<FakeReview>) {
    const storeReview = store.addReview(APP_ID, fields);
    await controller.refresh({ category: "reviews" });
    const rows = await database.reader.select().from(reviews);
    const review = rows.find(row => row.reviewId === storeReview.id)!;
    return { review, storeReview };
  }

  return {
    ...harness,
    importReview,
    removeKey: () => removeCredentials(services.keychain),
  };
}
