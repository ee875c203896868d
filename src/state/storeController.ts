import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type StoreCredentials,
} from "../appStore/credentials";
import { addProjectsForApps } from "../appStore/projectLinks";
import type { RefreshScope } from "../appStore/refresh";
import { deleteReply, sendReply } from "../appStore/replies";
import type { StoreApi } from "../appStore/storeApi";
import { listAppsWithIcons, type ListedApp } from "../appStore/storeApps";
import { StoreError } from "../appStore/storeError";
import {
  listEditableLocalizations,
  type EditableLocalization,
} from "../appStore/whatsNew";
import type { Database } from "../database/database";
import { StoreSession, type StoreServices } from "./storeSession";
import {
  createStoreState,
  DISCONNECTED_STATE,
  type StoreStateContainer,
} from "./storeState";

/** Each action that reaches the store rejects with a `StoreError`. */
export interface StoreActions {
  /** Lists the account's apps, and saves the credentials only if that succeeds. */
  connect(credentials: StoreCredentials): Promise<void>;
  /** Removes the key from this device. The imported records stay. */
  disconnect(): Promise<void>;
  setVendorNumber(vendorNumber: string): Promise<void>;
  /** Tests the saved key by listing the apps again. */
  reloadApps(): Promise<void>;
  addProjects(apps: ListedApp[]): Promise<string[]>;
  /** Reports failures in the state instead of rejecting, and does nothing without a key. */
  refresh(scope?: RefreshScope): Promise<void>;
  /** `id` is the review record's `id`, not its `reviewId`. */
  sendReply(id: string, text: string): Promise<void>;
  deleteReply(id: string): Promise<void>;
  listEditableLocalizations(
    storeAppId: string,
  ): Promise<EditableLocalization[]>;
  sendWhatsNew(localizationId: string, text: string): Promise<void>;
}

export interface StoreController extends StoreActions {
  state: StoreStateContainer;
  /** Reads the key from the keychain, unless that has been done. */
  restoreConnection(): Promise<void>;
  /** Refreshes what is stale, has failed, or was never refreshed. */
  refreshDueTargets(): Promise<void>;
}

export function createStoreController(
  services: StoreServices,
  database: Database,
): StoreController {
  const { files, keychain, storage } = services;
  const state = createStoreState(storage);
  let session: StoreSession | null = null;

  const createSession = (credentials: StoreCredentials): StoreSession =>
    new StoreSession(credentials, services, database, state);

  function activateSession(nextSession: StoreSession): void {
    session?.close();
    session = nextSession;
    const { privateKeyPem, ...identity } = nextSession.credentials;
    state.setState({ status: "connected", identity, jobs: {} });
  }

  function getSession(): StoreSession {
    if (!session) {
      throw new StoreError(
        "notConnected",
        "This device has no App Store Connect key",
      );
    }
    return session;
  }

  const getApi = (): StoreApi => getSession().api;

  async function restoreSession(): Promise<void> {
    // The keychain refuses reads while the phone is locked; the next foreground tries again.
    const credentials = await loadCredentials(keychain).catch(() => null);
    if (session) {
      return;
    }
    if (credentials) {
      activateSession(createSession(credentials));
    } else {
      state.setState({ status: "disconnected" });
    }
  }

  async function reloadApps(): Promise<void> {
    const apps = await listAppsWithIcons(getApi(), files);
    // The user may have removed the key meanwhile.
    if (session) {
      state.setState({ apps });
    }
  }

  return {
    state,
    reloadApps,

    async restoreConnection() {
      if (!session) {
        await restoreSession();
      }
      // On iOS the keychain outlives a reinstall, and the list of apps does not. The next foreground retries a failure.
      if (session && state.getState().apps.length === 0) {
        await reloadApps().catch(() => {});
      }
    },

    async connect(credentials) {
      const nextSession = createSession(credentials);
      const apps = await listAppsWithIcons(nextSession.api, files);
      await saveCredentials(keychain, credentials);
      state.setState({ apps, refreshStatuses: {} });
      activateSession(nextSession);
    },

    async disconnect() {
      await removeCredentials(keychain);
      session?.close();
      session = null;
      state.setState(DISCONNECTED_STATE);
    },

    async setVendorNumber(vendorNumber) {
      const credentials = { ...getSession().credentials, vendorNumber };
      await saveCredentials(keychain, credentials);
      const { sales, ...refreshStatuses } = state.getState().refreshStatuses;
      state.setState({ refreshStatuses });
      activateSession(createSession(credentials));
    },

    addProjects: apps => addProjectsForApps({ database, files }, apps),
    refresh: async (scope = {}) =>
      session?.refresh(scope, { isDueOnly: false }),
    refreshDueTargets: async () => session?.refresh({}, { isDueOnly: true }),
    sendReply: async (id, text) =>
      sendReply({ api: getApi(), database }, id, text),
    deleteReply: async id => deleteReply({ api: getApi(), database }, id),
    listEditableLocalizations: async appId =>
      listEditableLocalizations(getApi(), appId),
    sendWhatsNew: async (localizationId, text) =>
      getApi().updateWhatsNew(localizationId, text),
  };
}
