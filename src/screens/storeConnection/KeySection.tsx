import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoreIdentity } from "../../appStore/credentials";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useAction } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { VendorNumberSheet } from "./VendorNumberSheet";

export function KeySection({
  identity,
}: {
  identity: StoreIdentity;
}): ReactNode {
  const { t } = useTranslation();
  const removeKey = useAction(useStoreActions().disconnect);
  const [openSheet, setOpenSheet] = useState<"vendorNumber" | "remove">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Section
      title={t("storeConnection.key.title")}
      footnote={t("storeConnection.key.footnote")}>
      <RowGroup>
        <ListRow
          title={t("storeConnection.form.keyId")}
          value={identity.keyId}
        />
        <ListRow
          title={t("storeConnection.form.issuerId")}
          value={identity.issuerId}
        />
        <ListRow
          title={t("storeConnection.form.vendorNumber")}
          value={identity.vendorNumber || t("storeConnection.key.notSet")}
          onPress={() => setOpenSheet("vendorNumber")}
        />
        <ListRow
          isDestructive
          title={t("storeConnection.key.remove")}
          trailing={null}
          onPress={() => setOpenSheet("remove")}
        />
      </RowGroup>
      {openSheet === "vendorNumber" && (
        <VendorNumberSheet
          vendorNumber={identity.vendorNumber}
          onClose={closeSheet}
        />
      )}
      {openSheet === "remove" && (
        <ConfirmSheet
          isDestructive
          title={t("storeConnection.key.removeTitle")}
          message={t("storeConnection.key.removeMessage")}
          confirmLabel={t("common.remove")}
          onConfirm={removeKey.run}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
