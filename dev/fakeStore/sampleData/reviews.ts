import type { FakeReview } from "../fakeData";
import type { AppProfile } from "./appProfiles";
import { computeNoise, pickEntry } from "./noise";
import reviewTexts from "./reviewTexts.json";
import { getTimeBefore } from "./sampleTime";

interface ReviewSeed
  extends Pick<FakeReview, "rating" | "territory" | "title" | "body"> {
  hoursAgo: number;
  reply?: string;
}

const NICKNAMES = [
  "northwind",
  "saltandpine",
  "early_bird",
  "blue_heron",
  "mapleleaf",
  "tinkerer",
  "weekender",
  "kumo",
];
const OLDER_REVIEW_START_HOURS = 60 * 24;
const OLDER_REVIEW_SPAN_HOURS = 3 * 365 * 24;
const REPLY_DELAY_HOURS = 20;

function createOlderSeeds({ sku, olderReviewCount }: AppProfile): ReviewSeed[] {
  return Array.from({ length: olderReviewCount }, (_, index) => {
    // A stride that is coprime to the number of texts keeps equal ones far apart.
    const textIndex = (index * 7 + sku.length) % reviewTexts.older.length;
    const text = reviewTexts.older[textIndex] as Omit<ReviewSeed, "hoursAgo">;
    const position = (index + computeNoise(sku, index)) / olderReviewCount;
    return {
      ...text,
      hoursAgo:
        OLDER_REVIEW_START_HOURS +
        Math.round(position * OLDER_REVIEW_SPAN_HOURS),
      reply:
        text.rating <= 2
          ? "Sorry about that. The latest update fixes it; please try again."
          : undefined,
    };
  });
}

export function createReviews(profile: AppProfile, now: number): FakeReview[] {
  const seeds: ReviewSeed[] = [
    ...reviewTexts[profile.key],
    ...createOlderSeeds(profile),
  ];
  return seeds.map(({ hoursAgo, reply, ...text }, index) => {
    const id = `${profile.key}-review-${index + 1}`;
    return {
      ...text,
      id,
      nickname: `${pickEntry(NICKNAMES, id)}${
        Math.floor(computeNoise(id, "suffix") * 90) + 10
      }`,
      createdDate: getTimeBefore(now, 0, hoursAgo),
      response: reply
        ? {
            body: reply,
            state: "PUBLISHED",
            date: getTimeBefore(now, 0, hoursAgo - REPLY_DELAY_HOURS),
          }
        : undefined,
    };
  });
}
