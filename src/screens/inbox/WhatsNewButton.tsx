import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import type { Release } from "../../domain/records";
import { WhatsNewSheet } from "./WhatsNewSheet";

export function WhatsNewButton({
  release,
  changelog,
}: {
  release: Release;
  changelog: string;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bullhorn"
          iconColor="info"
          title={t("inbox.whatsNew.title")}
          subtitle={t("inbox.whatsNew.subtitle")}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <WhatsNewSheet
          release={release}
          changelog={changelog}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
