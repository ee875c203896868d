import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hasStatus } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Stack";
import { TextField } from "../../../components/TextField";
import { showToast } from "../../../components/toast";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../state/contexts";
import { useSyncEngine } from "../../../state/SyncProvider";
import type { VerifiedSignIn } from "../../../sync/SyncEngine";
import { useRequestErrorMessage } from "../useRequestErrorMessage";
import { ResendButton } from "./ResendButton";
import { CODE_LENGTH, findCode, normalizeCodeInput } from "./signInCode";
import { StepHeading } from "./StepHeading";
import { useCodeRequest, type SignInAddress } from "./useCodeRequest";

const CODE_PLACEHOLDER = "·".repeat(CODE_LENGTH);

interface CodeStepProps {
  address: SignInAddress;
  onVerified(signIn: VerifiedSignIn): Promise<void>;
}

export function CodeStep({ address, onVerified }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, clock } = useServices();
  const engine = useSyncEngine();
  const getErrorMessage = useRequestErrorMessage();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [sentAt, setSentAt] = useState(() => clock.now());

  const verification = useAction(
    async (enteredCode: string) => {
      if (enteredCode.length < CODE_LENGTH) {
        setErrorMessage(t("sync.errors.codeIncomplete"));
        return;
      }
      setErrorMessage(undefined);
      await onVerified(
        await engine.verifyCode(address.serverUrl, address.email, enteredCode),
      );
    },
    {
      onError: error =>
        setErrorMessage(
          hasStatus(error, 401)
            ? t("sync.errors.codeWrong")
            : getErrorMessage(error),
        ),
    },
  );
  const codeRequest = useCodeRequest({
    onSent() {
      enterCode("");
      setSentAt(clock.now());
      showToast({ message: t("sync.signIn.resent") });
    },
    onError: setErrorMessage,
  });
  const paste = useAction(async () => {
    const pastedCode = findCode(await clipboard.getText());
    if (pastedCode) {
      enterCode(pastedCode);
    } else {
      setErrorMessage(t("sync.errors.noCodeToPaste"));
    }
  });

  /** A seventh digit changes nothing, so that it does not use up another of the code's attempts. */
  function enterCode(text: string): void {
    const newCode = normalizeCodeInput(text);
    if (newCode !== code) {
      setCode(newCode);
      setErrorMessage(undefined);
      if (newCode.length === CODE_LENGTH) {
        verification.run(newCode);
      }
    }
  }

  return (
    <>
      <StepHeading
        icon="envelope-open-text"
        title={t("sync.signIn.codeTitle")}
        message={t("sync.signIn.codeMessage", { email: address.email })}
      />
      <TextField
        label={t("sync.signIn.code")}
        placeholder={CODE_PLACEHOLDER}
        variant="display"
        value={code}
        error={errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={enterCode}
        onSubmitEditing={() => verification.run(code)}
        style={styles.code}
      />
      <Row gap="sm" wraps>
        <Button
          grows
          variant="secondary"
          icon="paste"
          label={t("sync.signIn.paste")}
          onPress={paste.run}
        />
        <Button
          grows
          label={t("sync.signIn.action")}
          isLoading={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      </Row>
      <ResendButton
        sentAt={sentAt}
        isLoading={codeRequest.isRunning}
        onPress={() => codeRequest.run(address)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: "center", letterSpacing: 10 },
});
