import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { parseServerUrl } from "../../api/serverUrl";
import { FormTextField, type TextFieldProps } from "../../components/TextField";
import { useStoredState } from "../../hooks/useStoredState";
import { useServices } from "../../state/contexts";

/** The server to sign in to: the one that the user last chose, or the build's. */
export function useServerUrl(): [
  string | undefined,
  (serverUrl: string) => void,
] {
  return useStoredState("sync:serverUrl", useServices().build.defaultServerUrl);
}

/** Validates a typed address and yields its normalized form. */
export function useServerUrlSchema(): z.ZodType<string, string> {
  const { t } = useTranslation();
  const { isHttpAllowed } = useServices().build;
  return z.string().transform((input, context) => {
    const result = parseServerUrl(input, isHttpAllowed);
    if ("error" in result) {
      context.addIssue(t(`sync.server.${result.error}`));
      return z.NEVER;
    }
    return result.url;
  });
}

export function ServerAddressField<Values extends { serverUrl: string }>({
  control,
  ...props
}: Partial<TextFieldProps> & { control: Control<Values> }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control as unknown as Control<{ serverUrl: string }>}
      name="serverUrl"
      label={t("sync.server.address")}
      placeholder={t("sync.server.placeholder")}
      hint={t("sync.server.hint")}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
