import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { formatServerUrl } from "../../../api/serverUrl";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Stack";
import { FormTextField } from "../../../components/TextField";
import { Touchable } from "../../../components/Touchable";
import { TOUCH_TARGET } from "../../../theme/tokens";
import { ServerAddressField, useServerUrlSchema } from "../serverAddress";
import { StepHeading } from "./StepHeading";
import { useCodeRequest, type SignInAddress } from "./useCodeRequest";

interface EmailStepProps {
  initialAddress: SignInAddress;
  onCodeSent(address: SignInAddress): void;
}

export function EmailStep({
  initialAddress: { serverUrl, email },
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const [isEditingServer, setIsEditingServer] = useState(!serverUrl);
  const form = useForm({
    defaultValues: { serverUrl: formatServerUrl(serverUrl), email },
    resolver: zodResolver(
      z.object({
        serverUrl: useServerUrlSchema(),
        // Only a typo check: the server decides which addresses are valid.
        email: z
          .string()
          .trim()
          .toLowerCase()
          .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t("sync.errors.emailInvalid")),
      }),
    ),
  });
  const { errors } = form.formState;
  const codeRequest = useCodeRequest({
    onSent: onCodeSent,
    onError: message => form.setError("root", { message }),
  });
  const submitForm = form.handleSubmit(codeRequest.run);
  const hasServerField = isEditingServer || errors.serverUrl !== undefined;

  return (
    <>
      <StepHeading
        icon="cloud"
        title={t("sync.signIn.title")}
        message={t("sync.signIn.message")}
      />
      {hasServerField && (
        <ServerAddressField
          control={form.control}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onFocus={() => setIsEditingServer(true)}
          onSubmitEditing={() => form.setFocus("email")}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t("sync.signIn.email")}
        placeholder={t("sync.signIn.emailPlaceholder")}
        autoFocus={!hasServerField}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {errors.root?.message && (
        <Notice
          icon="circle-exclamation"
          color="danger"
          title={errors.root.message}
        />
      )}
      <Button
        label={t("sync.signIn.sendCode")}
        isLoading={codeRequest.isRunning}
        onPress={submitForm}
      />
      {!hasServerField && (
        <Row gap="sm" wraps style={styles.server}>
          <AppText variant="label" color="textMuted">
            {t("sync.server.current", { address: formatServerUrl(serverUrl) })}
          </AppText>
          <Touchable
            aria-label={t("sync.server.changeLabel")}
            onPress={() => setIsEditingServer(true)}
            style={styles.changeButton}>
            <AppText variant="labelMedium" color="accent">
              {t("sync.server.change")}
            </AppText>
          </Touchable>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  server: { justifyContent: "center", rowGap: 0 },
  changeButton: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
  },
});
