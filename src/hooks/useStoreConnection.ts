import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { StoreActions } from "../state/storeController";
import { useStoreController } from "../state/StoreProvider";
import type { StoreState } from "../state/storeState";

export interface StoreConnection
  extends Pick<StoreState, "status" | "identity" | "apps"> {
  /** This device has a key. Without one it can still hold store data that another device synced. */
  isConnected: boolean;
}

export function useStoreConnection(): StoreConnection {
  return useStore(
    useStoreController().state,
    useShallow(({ status, identity, apps }) => ({
      status,
      identity,
      apps,
      isConnected: status === "connected",
    })),
  );
}

/** Word a rejection with `useStoreErrorMessage`. */
export function useStoreActions(): StoreActions {
  return useStoreController();
}
