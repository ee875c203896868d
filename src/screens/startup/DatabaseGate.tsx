import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { openDatabase, type Database } from "../../database/database";
import { NewerDatabaseError } from "../../database/migrate";
import { startSearchIndexer } from "../../database/search/startSearchIndexer";
import { TEMPORARY_DIRECTORY } from "../../platform/files";
import { useServices } from "../../state/contexts";
import { DatabaseProvider } from "../../state/DatabaseProvider";
import { FailureScreen } from "./FailureScreen";

/** Renders its children once the database is open. A failure never resets the data. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [{ database, error }, setOutcome] = useState<{
    database?: Database;
    error?: unknown;
  }>({});

  const startDatabase = useCallback(async () => {
    try {
      await services.files.remove(TEMPORARY_DIRECTORY);
      setOutcome({ database: await openDatabase(services) });
    } catch (openError) {
      setOutcome({ error: openError });
    }
  }, [services]);

  useEffect(() => {
    startDatabase();
  }, [startDatabase]);

  useEffect(() => database && startSearchIndexer(database), [database]);

  if (database) {
    return <DatabaseProvider database={database}>{children}</DatabaseProvider>;
  }
  if (!error) {
    return <Screen />;
  }
  return (
    <FailureScreen
      title={t("common.startFailed.title")}
      message={t(
        error instanceof NewerDatabaseError
          ? "common.startFailed.newerVersion"
          : "common.startFailed.message",
      )}
      onRetry={() => {
        setOutcome({});
        startDatabase();
      }}
    />
  );
}
