import pLimit, { type LimitFunction } from "p-limit";
import { createStoreApi } from "../appStore/client/createStoreApi";
import type { StoreCredentials } from "../appStore/credentials";
import {
  getTargetKey,
  isInScope,
  listRefreshTargets,
  refreshTarget,
  type RefreshResult,
  type RefreshScope,
  type RefreshTarget,
  type StoreCategory,
} from "../appStore/refresh";
import { isDue } from "../appStore/refreshStatus";
import type { StoreApi } from "../appStore/storeApi";
import { StoreError } from "../appStore/storeError";
import type { Database } from "../database/database";
import type { Services } from "../platform/services";
import type { RefreshJob, StoreStateContainer } from "./storeState";

export type StoreServices = Pick<
  Services,
  "fetch" | "clock" | "base64" | "files" | "keychain" | "storage"
>;

/** Keeps the request queue short, so that one category of a large account holds up no other. */
const MAX_JOBS_PER_CATEGORY = 3;

/** The use of one key: its client, and the refreshes that run on it. */
export class StoreSession {
  readonly api: StoreApi;
  private readonly runningJobs = new Map<string, Promise<void>>();
  private readonly jobLimits = new Map<StoreCategory, LimitFunction>();
  /** Of the projects that were linked at the latest `refresh` call. */
  private targetKeys = new Set<string>();
  private isClosed = false;

  constructor(
    readonly credentials: StoreCredentials,
    private readonly services: StoreServices,
    private readonly database: Database,
    private readonly state: StoreStateContainer,
  ) {
    const { fetch: fetchResource, clock, base64 } = services;
    const fetchWhileOpen: typeof fetch = async (url, init) => {
      if (this.isClosed) {
        throw new StoreError("notConnected", "The session is closed");
      }
      return fetchResource(url, init);
    };
    this.api = createStoreApi(
      { fetch: fetchWhileOpen, clock, base64 },
      credentials,
    );
  }

  /** Running imports end at their next request, and report nothing. */
  close(): void {
    this.isClosed = true;
  }

  /** A target that is already being refreshed is awaited, not started again. */
  async refresh(
    scope: RefreshScope,
    options: { isDueOnly: boolean },
  ): Promise<void> {
    // A database that cannot be read shows on every screen; there is nothing to refresh then.
    const targets = await listRefreshTargets(this.database.reader).catch(
      () => null,
    );
    if (!targets) {
      return;
    }
    this.targetKeys = new Set(targets.map(getTargetKey));
    this.pruneStatuses();
    const { refreshStatuses } = this.state.getState();
    const now = this.services.clock.now();
    await Promise.all(
      targets
        .filter(target => isInScope(target, scope))
        .filter(
          target =>
            !options.isDueOnly ||
            isDue(refreshStatuses[getTargetKey(target)], now),
        )
        .map(
          target =>
            this.runningJobs.get(getTargetKey(target)) ?? this.startJob(target),
        ),
    );
  }

  /** Forgets the projects that were deleted or relinked. */
  private pruneStatuses(): void {
    const entries = Object.entries(this.state.getState().refreshStatuses);
    const currentEntries = entries.filter(([key]) => this.targetKeys.has(key));
    if (currentEntries.length < entries.length) {
      this.state.setState({
        refreshStatuses: Object.fromEntries(currentEntries),
      });
    }
  }

  private startJob(target: RefreshTarget): Promise<void> {
    const key = getTargetKey(target);
    const onProgress = (fraction: number): void =>
      this.setJob({ target, fraction, isRunning: true });
    onProgress(0);
    const context = {
      api: this.api,
      database: this.database,
      files: this.services.files,
      onProgress,
    };
    const limitJobs =
      this.jobLimits.get(target.category) ?? pLimit(MAX_JOBS_PER_CATEGORY);
    this.jobLimits.set(target.category, limitJobs);
    const job = limitJobs(() =>
      refreshTarget(context, target, this.credentials.vendorNumber),
    ).then(result => {
      this.runningJobs.delete(key);
      this.recordResult(target, result);
      this.setJob({ target, fraction: 1, isRunning: false });
    });
    this.runningJobs.set(key, job);
    return job;
  }

  private setJob(job: RefreshJob): void {
    if (this.isClosed) {
      return;
    }
    const jobs = {
      ...this.state.getState().jobs,
      [getTargetKey(job.target)]: job,
    };
    this.state.setState({
      jobs: Object.values(jobs).some(other => other.isRunning) ? jobs : {},
    });
  }

  private recordResult(target: RefreshTarget, result: RefreshResult): void {
    const key = getTargetKey(target);
    if (this.isClosed || !this.targetKeys.has(key)) {
      return;
    }
    const { refreshStatuses } = this.state.getState();
    const attemptedAt = new Date(this.services.clock.now()).toISOString();
    const lastRefreshAt =
      "failure" in result
        ? refreshStatuses[key]?.lastRefreshAt ?? null
        : attemptedAt;
    this.state.setState({
      refreshStatuses: {
        ...refreshStatuses,
        [key]: { target, result, attemptedAt, lastRefreshAt },
      },
    });
  }
}
