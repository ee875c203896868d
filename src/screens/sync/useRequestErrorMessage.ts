import { useTranslation } from "react-i18next";
import { HttpError, NetworkError } from "../../api/errors";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { SignedOutError } from "../../sync/SyncEngine";

const MINUTES_PER_HOUR = 60;

/** Returns a function that words a failed account request for the user. */
export function useRequestErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getLocalErrorMessage = useErrorMessage();

  function describeRateLimit(retryAfterSeconds = 60): string {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount > MINUTES_PER_HOUR
      ? t("sync.errors.tooManyCodesHours", {
          count: Math.ceil(minuteCount / MINUTES_PER_HOUR),
        })
      : t("sync.errors.tooManyCodesMinutes", { count: minuteCount });
  }

  return error => {
    if (error instanceof NetworkError) {
      return t("sync.errors.network");
    }
    if (error instanceof SignedOutError) {
      return t("sync.errors.signedOut");
    }
    if (!(error instanceof HttpError)) {
      return getLocalErrorMessage(error);
    }
    if (error.status === 429) {
      return describeRateLimit(error.retryAfterSeconds);
    }
    return t(
      error.status >= 500 ? "sync.errors.server" : "sync.errors.notFixfinch",
    );
  };
}
