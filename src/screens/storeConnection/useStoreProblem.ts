import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { RefreshScope } from "../../appStore/refresh";
import type { StoreErrorKind } from "../../appStore/storeError";
import type { NoticeProps } from "../../components/Notice";
import { describeStoreFailure } from "../../hooks/useStoreErrorMessage";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";

/** Trying again does not help with these: the key or the vendor number has to change. */
const SETTINGS_FAILURES: StoreErrorKind[] = [
  "unauthorized",
  "roleRequired",
  "adminRequired",
  "vendorNumberRequired",
  "vendorNumberRejected",
];

export type StoreProblem = Required<NoticeProps>;

/** Why the last refresh of the scope failed and what to do about it, or null. */
export function useStoreProblem({
  category,
  projectId,
}: RefreshScope): StoreProblem | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, isRefreshing, refresh } = useStoreRefresh(
    category,
    projectId,
  );
  if (!result || !("failure" in result) || isRefreshing) {
    return null;
  }
  return {
    ...describeStoreFailure(
      t,
      result.failure,
      typeof category === "string" ? category : undefined,
    ),
    icon: result.kind === "notPermitted" ? "lock" : "triangle-exclamation",
    color: "warningIcon",
    action: SETTINGS_FAILURES.includes(result.failure.kind)
      ? {
          label: t("storeConnection.gate.checkKey"),
          onPress: () => navigation.navigate("StoreConnection"),
        }
      : { label: t("common.retry"), onPress: refresh },
  };
}
