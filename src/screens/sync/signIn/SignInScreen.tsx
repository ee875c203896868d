import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen, ScrollContent } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Column } from "../../../components/Stack";
import { showToast } from "../../../components/toast";
import { useAction } from "../../../hooks/useAction";
import { useSyncEngine, useSyncStatus } from "../../../state/SyncProvider";
import type { LocalDataChoice, VerifiedSignIn } from "../../../sync/SyncEngine";
import type { ScreenProps } from "../../routes";
import { LocalDataSheet } from "../LocalDataSheet";
import { MissingFilesNotice } from "../MissingFilesNotice";
import { useServerUrl } from "../serverAddress";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import type { SignInAddress } from "./useCodeRequest";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const previousEmail = useSyncStatus(status => status.account?.email);
  const [serverUrl = "", setServerUrl] = useServerUrl();
  const [address, setAddress] = useState<SignInAddress>();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [undecidedSignIn, setUndecidedSignIn] = useState<VerifiedSignIn>();

  const completion = useAction(
    async (signIn: VerifiedSignIn, localData: LocalDataChoice) => {
      await engine.signIn(signIn, localData);
      setServerUrl(signIn.serverUrl);
      setUndecidedSignIn(undefined);
      showToast({ message: t("sync.signIn.done", { email: signIn.email }) });
      // The user can have left while the code was being checked.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    { runsOnce: true },
  );

  async function continueSignIn(signIn: VerifiedSignIn): Promise<void> {
    if (await engine.holdsOtherAccountData(signIn)) {
      setUndecidedSignIn(signIn);
    } else {
      await completion.run(signIn, "keep");
    }
  }

  function cancelSignIn(signIn: VerifiedSignIn): void {
    if (!completion.isRunning) {
      engine.revokeToken(signIn);
      setUndecidedSignIn(undefined);
      setIsCodeSent(false);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        leading={isCodeSent ? "back" : "close"}
        onLeadingPress={isCodeSent ? () => setIsCodeSent(false) : undefined}
      />
      <ScrollContent>
        <Column gap="md" style={styles.form}>
          {address && isCodeSent ? (
            <CodeStep address={address} onVerified={continueSignIn} />
          ) : (
            <EmailStep
              initialAddress={
                address ?? { serverUrl, email: previousEmail ?? "" }
              }
              onCodeSent={sentAddress => {
                setAddress(sentAddress);
                setIsCodeSent(true);
              }}
            />
          )}
        </Column>
      </ScrollContent>
      {undecidedSignIn && (
        <LocalDataSheet
          title={t("sync.otherAccount.title")}
          message={t(
            previousEmail === undecidedSignIn.email
              ? "sync.otherAccount.sameEmailMessage"
              : "sync.otherAccount.message",
            {
              previousEmail,
              email: undecidedSignIn.email,
            },
          )}
          keepOption={{
            icon: "code-merge",
            label: t("sync.otherAccount.merge"),
            description: t("sync.otherAccount.mergeDescription", {
              email: undecidedSignIn.email,
            }),
          }}
          onChoose={localData => completion.run(undecidedSignIn, localData)}
          onClose={() => cancelSignIn(undecidedSignIn)}>
          <MissingFilesNotice message={t("sync.missingFiles.mergeMessage")} />
        </LocalDataSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: "100%", maxWidth: 420, alignSelf: "center" },
});
