import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../state/contexts";
import { useRecoveredEditCount } from "../useSyncQueries";

export function RecoveredEditsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const count = useRecoveredEditCount();
  return (
    <ListRow
      icon="clock-rotate-left"
      iconColor={count > 0 ? "warningIcon" : undefined}
      title={t("sync.recovered.title")}
      value={formatNumber(count)}
      onPress={() => navigation.navigate("RecoveredEdits")}
    />
  );
}
