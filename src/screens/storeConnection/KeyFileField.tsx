import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  InvalidKeyError,
  readKeyFile,
  type KeyFile,
} from "../../appStore/privateKey";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { PermissionSheet } from "../../components/sheets/PermissionSheet";
import { FieldError } from "../../components/TextField";
import { useAction } from "../../hooks/useAction";
import { PermissionDeniedError } from "../../platform/files";
import { useServices } from "../../state/contexts";

interface KeyFileFieldProps {
  error: string | undefined;
  onChange(keyFile: KeyFile): void;
  /** The chosen file is unusable; an earlier one stays. */
  onError(message: string): void;
}

export function KeyFileField({
  error,
  onChange,
  onError,
}: KeyFileFieldProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [fileName, setFileName] = useState<string>();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const importKey = useAction(
    async () => {
      const [file] = await services.pickers.pickFiles({
        allowsMultiple: false,
      });
      if (!file) {
        return;
      }
      try {
        onChange(await readKeyFile(services, file));
        setFileName(file.fileName);
      } catch (readError) {
        if (!(readError instanceof InvalidKeyError)) {
          throw readError;
        }
        onError(
          t(`storeConnection.keyFile.${readError.problem}`, {
            fileName: file.fileName,
          }),
        );
      }
    },
    {
      onError: pickError =>
        pickError instanceof PermissionDeniedError
          ? setIsAccessDenied(true)
          : onError(t("storeConnection.keyFile.unreadable")),
    },
  );

  return (
    <Section title={t("storeConnection.form.keyFile")}>
      <RowGroup>
        <ListRow
          icon={fileName ? "circle-check" : "file-import"}
          iconColor={fileName ? "accent" : "info"}
          title={fileName ?? t("storeConnection.form.importKey")}
          subtitle={t(
            fileName
              ? "storeConnection.form.replaceKeyHint"
              : "storeConnection.form.importKeyHint",
          )}
          onPress={importKey.run}
        />
      </RowGroup>
      <FieldError message={error} />
      {isAccessDenied && (
        <PermissionSheet
          permission="files"
          onClose={() => setIsAccessDenied(false)}
        />
      )}
    </Section>
  );
}
