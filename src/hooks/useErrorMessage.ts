import { useTranslation } from "react-i18next";
import { AssetTooLargeError, MAX_ASSET_BYTES } from "../database/assetFiles";
import { RecordNotFoundError } from "../database/writeRecords";
import { useFormatters } from "../state/contexts";

const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

function isStorageFull(error: unknown): boolean {
  // drizzle wraps the driver's error, and its own message holds the user's text.
  const cause = error instanceof Error && error.cause ? error.cause : error;
  return STORAGE_FULL_PATTERN.test(String(cause));
}

/** Returns a function that words a failed local write for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return error => {
    if (error instanceof RecordNotFoundError) {
      return t("common.errors.recordDeleted");
    }
    if (error instanceof AssetTooLargeError) {
      return t("common.errors.fileTooLarge", {
        fileName: error.fileName,
        size: formatBytes(error.sizeBytes),
        limit: formatBytes(MAX_ASSET_BYTES),
      });
    }
    return t(
      isStorageFull(error)
        ? "common.errors.storageFull"
        : "common.errors.unexpected",
    );
  };
}
