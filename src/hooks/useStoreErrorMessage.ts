import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { StoreCategory } from "../appStore/refresh";
import { StoreError, type StoreFailure } from "../appStore/storeError";
import { useErrorMessage } from "./useErrorMessage";

/** With `category`, a missing role's message names the roles that would do. */
export function describeStoreFailure(
  t: TFunction,
  { kind, detail }: StoreFailure,
  category?: StoreCategory,
): { title: string; message: string } {
  const title = t(`storeConnection.failure.${kind}.title`);
  if (kind === "roleRequired" && category) {
    return { title, message: t(`storeConnection.requiredRole.${category}`) };
  }
  if (kind === "rejected" && detail) {
    return { title, message: t("storeConnection.storeSaid", { detail }) };
  }
  return { title, message: t(`storeConnection.failure.${kind}.message`) };
}

/** Returns a function that words a failed store action for the user. */
export function useStoreErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return error =>
    error instanceof StoreError
      ? describeStoreFailure(t, error).message
      : getErrorMessage(error);
}
