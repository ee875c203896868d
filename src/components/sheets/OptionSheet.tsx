import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toggleValue } from "../../domain/toggleValue";
import { Button } from "../Button";
import { Sheet } from "./Sheet";
import { SheetRow, type SheetRowContent } from "./SheetRow";

export interface SheetOption<Value> extends SheetRowContent {
  value: Value;
}

interface BaseProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  onClose(): void;
}

/** Picks one value and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: BaseProps<Value> & {
  value: Value | undefined;
  onSelect(value: Value): void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <SheetRow
            key={String(option.value)}
            {...option}
            role="radio"
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Reports each toggle at once, and stays open. */
export function MultiOptionSheet<Value>({
  title,
  options,
  values,
  onChange,
  onClose,
}: BaseProps<Value> & {
  values: Value[];
  onChange(values: Value[]): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            grows
            variant="secondary"
            label={t("common.clear")}
            disabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button grows label={t("common.done")} onPress={onClose} />
        </>
      }>
      <View>
        {options.map(option => (
          <SheetRow
            key={String(option.value)}
            {...option}
            role="checkbox"
            isChecked={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </Sheet>
  );
}
