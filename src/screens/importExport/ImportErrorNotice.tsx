import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { ImportError } from "../../importExport/importError";
import { useProblemMessage } from "./useProblemMessage";

export function ImportErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const getProblemMessage = useProblemMessage();
  const getErrorMessage = useErrorMessage();
  const isRefusal = error instanceof ImportError;
  return (
    <Notice
      icon="triangle-exclamation"
      color="danger"
      title={t(isRefusal ? "data.import.refused" : "data.import.failed")}
      message={
        isRefusal
          ? getProblemMessage({ reason: error.code, ...error.details })
          : getErrorMessage(error)
      }
    />
  );
}
