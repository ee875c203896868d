import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ConfirmFooter } from "../../components/sheets/ConfirmFooter";
import { Sheet } from "../../components/sheets/Sheet";
import { FormTextField } from "../../components/TextField";
import { useAction } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { createVendorNumberSchema } from "./credentialsForm";

export function VendorNumberSheet({
  vendorNumber,
  onClose,
}: {
  vendorNumber: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const actions = useStoreActions();
  const form = useForm({
    defaultValues: { vendorNumber },
    resolver: zodResolver(
      z.object({ vendorNumber: createVendorNumberSchema(t) }),
    ),
  });
  const saveVendorNumber = useAction(
    async (values: { vendorNumber: string }) => {
      await actions.setVendorNumber(values.vendorNumber);
      onClose();
      actions.refresh();
    },
  );
  const submitForm = form.handleSubmit(saveVendorNumber.run);

  return (
    <Sheet
      title={t("storeConnection.category.sales")}
      onClose={onClose}
      footer={
        <ConfirmFooter
          confirmLabel={t("common.save")}
          onConfirm={submitForm}
          onCancel={onClose}
        />
      }>
      <FormTextField
        autoFocus
        control={form.control}
        name="vendorNumber"
        label={t("storeConnection.form.vendorNumber")}
        hint={t("storeConnection.form.vendorNumberHint")}
        keyboardType="number-pad"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
