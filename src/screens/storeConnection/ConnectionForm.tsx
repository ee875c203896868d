import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { StoreCredentials } from "../../appStore/credentials";
import { toStoreFailure, type StoreFailure } from "../../appStore/storeError";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { useAction } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { describeStoreFailure } from "../../hooks/useStoreErrorMessage";
import { createCredentialsSchema } from "./credentialsForm";
import { KeyFileField } from "./KeyFileField";
import { KeyGuide } from "./KeyGuide";

/** Keeps no draft: nothing about a key is saved until the store has accepted it. */
export function ConnectionForm(): ReactNode {
  const { t } = useTranslation();
  const actions = useStoreActions();
  const [failure, setFailure] = useState<StoreFailure>();
  const form = useForm<StoreCredentials>({
    defaultValues: {
      privateKeyPem: "",
      issuerId: "",
      keyId: "",
      vendorNumber: "",
    },
    resolver: zodResolver(createCredentialsSchema(t)),
  });

  const testConnection = useAction(
    async (credentials: StoreCredentials) => {
      Keyboard.dismiss();
      setFailure(undefined);
      await actions.connect(credentials);
      actions.refresh();
    },
    { onError: error => setFailure(toStoreFailure(error)) },
  );
  // The message is pinned above the keyboard, where it would cover the field being corrected.
  const clearFailure = (): void => setFailure(undefined);
  const submitForm = form.handleSubmit(testConnection.run);

  return (
    <>
      <ScrollContent>
        <AppText color="textMuted">{t("storeConnection.form.intro")}</AppText>
        <KeyGuide />
        <KeyFileField
          error={form.formState.errors.privateKeyPem?.message}
          onError={message => form.setError("privateKeyPem", { message })}
          onChange={({ privateKeyPem, keyId }) => {
            form.setValue("privateKeyPem", privateKeyPem, {
              shouldValidate: true,
            });
            if (keyId) {
              form.setValue("keyId", keyId, { shouldValidate: true });
            }
          }}
        />
        <FormTextField
          control={form.control}
          onFocus={clearFailure}
          name="issuerId"
          label={t("storeConnection.form.issuerId")}
          hint={t("storeConnection.form.issuerIdHint")}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("keyId")}
        />
        <FormTextField
          control={form.control}
          onFocus={clearFailure}
          name="keyId"
          label={t("storeConnection.form.keyId")}
          hint={t("storeConnection.form.keyIdHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("vendorNumber")}
        />
        <FormTextField
          control={form.control}
          onFocus={clearFailure}
          name="vendorNumber"
          label={t("storeConnection.form.vendorNumber")}
          hint={t("storeConnection.form.vendorNumberHint")}
          keyboardType="number-pad"
          onSubmitEditing={() => submitForm()}
        />
        <Notice
          icon="lock"
          color="textMuted"
          title={t("storeConnection.form.privacyTitle")}
          message={t("storeConnection.form.privacy")}
        />
      </ScrollContent>
      <BottomBar>
        <Column grows gap="sm">
          {failure && (
            <Notice
              icon="circle-exclamation"
              color="danger"
              {...describeStoreFailure(t, failure)}
            />
          )}
          <Button
            label={t("storeConnection.test")}
            isLoading={testConnection.isRunning}
            onPress={submitForm}
          />
        </Column>
      </BottomBar>
    </>
  );
}
