import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, type ChipProps } from "../../../components/Chip";
import { joinDetails } from "../../../i18n/joinDetails";

const MAX_LISTED_COUNT = 2;

interface PropertyChipProps extends Omit<ChipProps, "label" | "onPress"> {
  name: string;
  /** The labels of the property's values. Without any, the chip shows `name`. */
  values: string[];
  renderSheet(sheetProps: { title: string; onClose(): void }): ReactNode;
}

/** A chip that opens its property's sheet. */
export function PropertyChip({
  name,
  values,
  renderSheet,
  ...chipProps
}: PropertyChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = values.length > 0;
  const summary =
    values.length > MAX_LISTED_COUNT
      ? t("items.valueAndMore", { value: values[0], amount: values.length - 1 })
      : joinDetails(...values);
  return (
    <>
      <Chip
        label={isSet ? summary : name}
        accessibilityLabel={
          isSet
            ? t("items.propertyValue", { name, value: values.join(", ") })
            : name
        }
        isMuted={!isSet}
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && renderSheet({ title: name, onClose: () => setIsOpen(false) })}
    </>
  );
}
