import { createStore } from "zustand/vanilla";
import { ApiClient, type SignInResult } from "../api/ApiClient";
import { hasStatus } from "../api/errors";
import type { Database, Transaction } from "../database/database";
import {
  eraseRecords,
  linkAccount,
  readSyncAccount,
  resetSyncProgress,
  unlinkAccount,
} from "../database/syncAccount";
import { queueFailedRecords } from "../database/syncQueue";
import type { ProgressListener } from "./assetDownloads";
import { eraseDraftsAndAssets } from "./localFiles";
import {
  SyncSession,
  type Credentials,
  type SyncServices,
} from "./SyncSession";
import { classifyFailure, INITIAL_SYNC_STATUS } from "./syncStatus";

const TOKEN_SECRET_NAME = "syncToken";

/** A code that the server accepted. Nothing is stored or sent until `signIn` takes it. */
export type VerifiedSignIn = SignInResult & {
  serverUrl: string;
  email: string;
};

export type LocalDataChoice = "keep" | "erase";

export class SignedOutError extends Error {
  constructor() {
    super("The operation needs a signed-in session");
  }
}

/** Owns the account and its session. It syncs only when asked; `startAutoSync` does the asking. */
export class SyncEngine {
  readonly status = createStore(() => INITIAL_SYNC_STATUS);
  private session: SyncSession | undefined;
  private activeSyncCount = 0;

  constructor(
    private readonly database: Database,
    private readonly services: SyncServices,
  ) {}

  get credentials(): Credentials | undefined {
    return this.session?.credentials;
  }

  /** Resumes the stored session, if there is one. */
  async load(): Promise<void> {
    const account = await readSyncAccount(this.database.reader);
    // The iOS keychain outlasts an uninstall, so a token without an account is stale.
    const token =
      account && (await this.services.keychain.getSecret(TOKEN_SECRET_NAME));
    if (token) {
      this.session ??= new SyncSession(
        this.database,
        this.services,
        { serverUrl: account.serverUrl, token },
        this.status.setState,
      );
    }
    this.status.setState({
      isLoaded: true,
      account,
      isSignedIn: Boolean(token),
      lastSyncAt: account?.lastSyncAt ?? null,
      failure: null,
    });
  }

  /** Never rejects: a failure is reported in `status`. */
  sync(): Promise<void> {
    return this.runSync();
  }

  /** Also retries what the server refused. */
  syncAndRetryFailed(): Promise<void> {
    return this.runSync(queueFailedRecords);
  }

  resyncEverything(): Promise<void> {
    return this.runSync(resetSyncProgress);
  }

  downloadAsset(assetId: string, onProgress?: ProgressListener): Promise<void> {
    return this.runSignedIn(({ downloads }) =>
      downloads.download(assetId, onProgress),
    );
  }

  requestCode(
    serverUrl: string,
    email: string,
    language: string,
  ): Promise<void> {
    return this.createApi({ serverUrl }).requestCode(email, language);
  }

  async verifyCode(
    serverUrl: string,
    email: string,
    code: string,
  ): Promise<VerifiedSignIn> {
    const result = await this.createApi({ serverUrl }).verifyCode(email, code);
    return { ...result, serverUrl, email };
  }

  /** When true, the user must choose between merging and erasing before `signIn`. */
  async holdsOtherAccountData({ accountId }: VerifiedSignIn): Promise<boolean> {
    const account = await readSyncAccount(this.database.reader);
    return account !== null && account.accountId !== accountId;
  }

  async signIn(
    { token, ...account }: VerifiedSignIn,
    localData: LocalDataChoice,
  ): Promise<void> {
    // The old token goes first and the new one is stored last, so that a
    // crash in between never pairs a token with another account's records.
    await this.closeSession();
    if (localData === "erase") {
      await this.eraseLocalData();
    }
    await this.database.runTransaction(async transaction => {
      const previous = await readSyncAccount(transaction.handle);
      if (
        previous?.accountId !== account.accountId ||
        previous.serverUrl !== account.serverUrl
      ) {
        await linkAccount(transaction, account);
      }
    });
    await this.services.keychain.setSecret(TOKEN_SECRET_NAME, token);
    await this.load();
  }

  /** Works offline too; the server then keeps the session until it expires. */
  async signOut(localData: LocalDataChoice): Promise<void> {
    const { credentials } = this;
    await this.closeSession();
    if (credentials) {
      this.revokeToken(credentials);
    }
    if (localData === "erase") {
      await this.eraseLocalData();
    }
    await this.load();
  }

  /** Never rejects, because a token that no device holds is harmless. */
  async revokeToken(credentials: Credentials): Promise<void> {
    await this.createApi(credentials)
      .revokeSession()
      .catch(() => undefined);
  }

  /** The local records stay, and then belong to no account. */
  async deleteAccount(): Promise<void> {
    // With its own client, because a 401 to a concurrent sync aborts the session's.
    await this.runSignedIn(({ credentials }) =>
      this.createApi(credentials).deleteAccount(),
    );
    await this.closeSession();
    await this.database.runTransaction(unlinkAccount);
    await this.load();
  }

  private createApi(server: { serverUrl: string; token?: string }): ApiClient {
    const { fetch, transfer } = this.services;
    return new ApiClient({ ...server, fetch, transfer });
  }

  private async runSync(
    queueRecords?: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    this.activeSyncCount++;
    try {
      if (!this.status.getState().isLoaded) {
        await this.load();
      }
      await this.runSignedIn(async session => {
        this.status.setState({ isSyncing: true });
        if (queueRecords) {
          await session.requeue(queueRecords);
        }
        await session.sync();
      });
      this.status.setState({ failure: null });
    } catch (error) {
      if (!(error instanceof SignedOutError)) {
        this.status.setState(({ failure }) => ({
          failure: {
            kind: classifyFailure(error),
            count: (failure?.count ?? 0) + 1,
          },
        }));
      }
    } finally {
      if (--this.activeSyncCount === 0) {
        this.status.setState({ isSyncing: false });
      }
    }
  }

  /** Rejects with `SignedOutError` when there is no session, or it ends during `operation`. */
  private async runSignedIn(
    operation: (session: SyncSession) => Promise<void>,
  ): Promise<void> {
    const { session } = this;
    if (!session) {
      throw new SignedOutError();
    }
    try {
      await operation(session);
    } catch (error) {
      if (session === this.session && hasStatus(error, 401)) {
        await this.closeSession();
      }
      throw session === this.session ? error : new SignedOutError();
    }
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = undefined;
    this.status.setState({ isSignedIn: false, failure: null });
    await Promise.all([
      this.services.keychain.removeSecret(TOKEN_SECRET_NAME),
      session?.close(),
    ]);
  }

  private async eraseLocalData(): Promise<void> {
    await this.database.renewDeviceId();
    await this.database.runTransaction(async transaction => {
      await eraseRecords(transaction);
      await unlinkAccount(transaction);
    });
    await eraseDraftsAndAssets(this.services);
  }
}
