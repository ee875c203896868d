import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toStoreFailure, type StoreFailure } from "../../appStore/storeError";
import { Notice } from "../../components/Notice";
import { showToast } from "../../components/toast";
import { useAction } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { describeStoreFailure } from "../../hooks/useStoreErrorMessage";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";

/** "Connected", unless a test or the last refresh has shown otherwise. */
export function ConnectionStatus(): ReactNode {
  const { t } = useTranslation();
  const actions = useStoreActions();
  const { result } = useStoreRefresh();
  const [testFailure, setTestFailure] = useState<StoreFailure>();
  const refreshFailure = result?.kind === "failed" ? result.failure : undefined;
  const failure =
    testFailure ??
    (refreshFailure?.kind === "unauthorized" ? refreshFailure : undefined);

  const testKey = useAction(
    async () => {
      await actions.reloadApps();
      setTestFailure(undefined);
      showToast({ message: t("storeConnection.key.testPassed") });
      if (refreshFailure) {
        actions.refresh();
      }
    },
    { onError: error => setTestFailure(toStoreFailure(error)) },
  );
  const action = {
    label: t(
      testKey.isRunning ? "storeConnection.testing" : "storeConnection.test",
    ),
    onPress: testKey.run,
  };

  return failure ? (
    <Notice
      icon="circle-exclamation"
      color="danger"
      {...describeStoreFailure(t, failure)}
      action={action}
    />
  ) : (
    <Notice
      icon="circle-check"
      color="accent"
      title={t("storeConnection.connected")}
      message={t("storeConnection.connectedHint")}
      action={action}
    />
  );
}
