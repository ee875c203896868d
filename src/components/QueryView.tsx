import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  /** The heights of the skeleton's blocks. */
  skeleton: number[];
  children(data: NonNullable<Data>): ReactNode;
}

function MissingRecord(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-can"
      title={t("common.missingRecord.title")}
      message={t("common.missingRecord.message")}
      secondaryAction={
        navigation.canGoBack()
          ? { label: t("common.close"), onPress: navigation.goBack }
          : undefined
      }
    />
  );
}

/** Shows a query's loading and error states, and treats null data as a deleted record. */
export function QueryView<Data>({
  query: { data, isError, refetch },
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (data === null) {
    return <MissingRecord />;
  }
  if (data !== undefined) {
    return children(data);
  }
  if (isError) {
    return (
      <EmptyState
        icon="triangle-exclamation"
        iconColor="warningIcon"
        title={t("common.loadFailed.title")}
        message={t("common.loadFailed.message")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }
  return <Skeleton blockHeights={skeleton} />;
}
