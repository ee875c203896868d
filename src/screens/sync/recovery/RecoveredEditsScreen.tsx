import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { RowGroup } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { QueryView } from "../../../components/QueryView";
import { Screen, ScrollContent } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Section } from "../../../components/Section";
import {
  listConflictCopies,
  listOrphans,
  RECOVERED_EDIT_TYPES,
} from "../../../database/queries/recoveredEdits";
import { getRecordLabel } from "../../../domain/recoveredEdits";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useFormatters } from "../../../state/contexts";
import type { ScreenProps } from "../../routes";
import { RECORD_ICONS, shortenLabel } from "../recordAppearance";
import { OrphanCard } from "./OrphanCard";

const PAGE_SIZE = 25;

export function RecoveredEditsScreen({
  navigation,
}: ScreenProps<"RecoveredEdits">): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ["recoveredEdits", limit],
    dependsOn: RECOVERED_EDIT_TYPES,
    keepsPreviousData: true,
    read: async handle => ({
      copies: await listConflictCopies(handle, { limit }),
      orphans: await listOrphans(handle, limit),
    }),
  });

  return (
    <Screen>
      <ScreenHeader title={t("sync.recovered.title")} />
      <QueryView query={query} skeleton={[64, 64, 64]}>
        {({ copies, orphans }) =>
          copies.length + orphans.length === 0 ? (
            <EmptyState
              icon="clock-rotate-left"
              iconColor="accent"
              title={t("sync.recovered.empty.title")}
              message={t("sync.recovered.empty.message")}
            />
          ) : (
            <ScrollContent>
              {copies.length > 0 && (
                <Section title={t("sync.recovered.conflicts")}>
                  <RowGroup>
                    {copies.map(
                      ({ id, losingRecord: { type, data, updatedAt } }) => (
                        <ListRow
                          key={id}
                          icon={RECORD_ICONS[type]}
                          iconColor="warningIcon"
                          title={shortenLabel(getRecordLabel(type, data))}
                          subtitle={t("sync.recovered.typeAndTime", {
                            type: t(`sync.recordType.${type}`),
                            time: formatDateTime(updatedAt),
                          })}
                          onPress={() =>
                            navigation.navigate("RecoveredEdit", { copyId: id })
                          }
                        />
                      ),
                    )}
                  </RowGroup>
                </Section>
              )}
              {orphans.length > 0 && (
                <Section title={t("sync.recovered.orphans")}>
                  {orphans.map(orphan => (
                    <OrphanCard key={orphan.record.id} orphan={orphan} />
                  ))}
                </Section>
              )}
              {Math.max(copies.length, orphans.length) === limit && (
                <Button
                  variant="secondary"
                  label={t("sync.recovered.showMore")}
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
