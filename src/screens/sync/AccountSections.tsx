import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatServerUrl } from "../../api/serverUrl";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { showToast } from "../../components/toast";
import { useAction } from "../../hooks/useAction";
import { useSyncEngine, useSyncStatus } from "../../state/SyncProvider";
import type { LocalDataChoice } from "../../sync/SyncEngine";
import { EraseSheet, LocalDataSheet } from "./LocalDataSheet";
import { MissingFilesNotice } from "./MissingFilesNotice";
import { useServerUrl } from "./serverAddress";
import { ServerSheet } from "./ServerSheet";
import { useRequestErrorMessage } from "./useRequestErrorMessage";

type SheetName = "server" | "resync" | "signOut" | "erase" | "deleteAccount";

export function AccountSections(): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const getErrorMessage = useRequestErrorMessage();
  const account = useSyncStatus(status => status.account);
  const isSignedIn = useSyncStatus(status => status.isSignedIn);
  const [chosenServerUrl, setChosenServerUrl] = useServerUrl();
  const serverUrl = isSignedIn ? account?.serverUrl : chosenServerUrl;
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const signOut = useAction(async (localData: LocalDataChoice) => {
    closeSheet();
    await engine.signOut(localData);
    if (localData === "erase") {
      showToast({ message: t("sync.erase.done") });
    }
  });
  const deleteAccount = useAction(
    async () => {
      await engine.deleteAccount();
      showToast({ message: t("sync.deleteAccount.done") });
    },
    {
      onError: error =>
        showToast({ message: getErrorMessage(error), isError: true }),
    },
  );

  return (
    <>
      <Section title={t("sync.settings.account")}>
        <RowGroup>
          {account && (
            <ListRow
              icon="envelope"
              title={t("sync.settings.email")}
              value={account.email}
            />
          )}
          <ListRow
            icon="server"
            title={t("sync.server.title")}
            value={
              serverUrl ? formatServerUrl(serverUrl) : t("sync.server.notSet")
            }
            onPress={() => setOpenSheet("server")}
          />
          {isSignedIn && (
            <ListRow
              icon="arrows-rotate"
              title={t("sync.resync.action")}
              onPress={() => setOpenSheet("resync")}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="arrow-right-from-bracket"
              title={t("sync.signOut.action")}
              onPress={() => setOpenSheet("signOut")}
            />
          )}
        </RowGroup>
      </Section>
      {account && (
        <RowGroup>
          <ListRow
            isDestructive
            icon="trash-can"
            title={t(
              isSignedIn ? "sync.deleteAccount.action" : "sync.erase.action",
            )}
            trailing={null}
            disabled={deleteAccount.isRunning}
            onPress={() => setOpenSheet(isSignedIn ? "deleteAccount" : "erase")}
          />
        </RowGroup>
      )}

      {openSheet === "server" && (
        <ServerSheet
          serverUrl={serverUrl}
          onChange={setChosenServerUrl}
          onClose={closeSheet}
        />
      )}
      {openSheet === "resync" && (
        <ConfirmSheet
          title={t("sync.resync.title")}
          message={t("sync.resync.message")}
          confirmLabel={t("sync.resync.confirm")}
          onConfirm={() => engine.resyncEverything()}
          onClose={closeSheet}
        />
      )}
      {openSheet === "signOut" && (
        <LocalDataSheet
          title={t("sync.signOut.title")}
          message={t("sync.signOut.message")}
          keepOption={{
            icon: "mobile-screen",
            label: t("sync.signOut.keep"),
            description: t("sync.signOut.keepDescription"),
          }}
          onChoose={signOut.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === "erase" && (
        <EraseSheet onErase={() => signOut.run("erase")} onClose={closeSheet} />
      )}
      {openSheet === "deleteAccount" && (
        <ConfirmSheet
          isDestructive
          title={t("sync.deleteAccount.title")}
          message={t("sync.deleteAccount.message", { email: account?.email })}
          confirmLabel={t("common.delete")}
          onConfirm={deleteAccount.run}
          onClose={closeSheet}>
          <MissingFilesNotice message={t("sync.missingFiles.deleteMessage")} />
        </ConfirmSheet>
      )}
    </>
  );
}
