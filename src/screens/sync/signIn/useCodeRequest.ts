import { useTranslation } from "react-i18next";
import { hasStatus } from "../../../api/errors";
import { useAction, type Action } from "../../../hooks/useAction";
import { useSyncEngine } from "../../../state/SyncProvider";
import { useRequestErrorMessage } from "../useRequestErrorMessage";

export interface SignInAddress {
  serverUrl: string;
  email: string;
}

interface CodeRequestCallbacks {
  onSent(address: SignInAddress): void;
  onError(message: string): void;
}

/** Asks the server to mail a code, in the app's language. */
export function useCodeRequest({
  onSent,
  onError,
}: CodeRequestCallbacks): Action<[SignInAddress]> {
  const { t, i18n } = useTranslation();
  const engine = useSyncEngine();
  const getErrorMessage = useRequestErrorMessage();

  function describeError(error: unknown): string {
    if (hasStatus(error, 422)) {
      return t("sync.errors.emailInvalid");
    }
    return hasStatus(error, 503)
      ? t("sync.errors.mailFailed")
      : getErrorMessage(error);
  }

  return useAction(
    async (address: SignInAddress) => {
      await engine.requestCode(address.serverUrl, address.email, i18n.language);
      onSent(address);
    },
    { onError: error => onError(describeError(error)) },
  );
}
