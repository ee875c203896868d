import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { ListRow } from "../../components/ListRow";
import {
  OptionSheet,
  type SheetOption,
} from "../../components/sheets/OptionSheet";

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  options: SheetOption<Value>[];
  /** Undefined marks the row as unanswered. */
  value: Value | undefined;
  onSelect(value: Value): void;
}

/** A row that shows the chosen option and opens a sheet with the others. */
export function ChoiceRow<Value>({
  subtitle,
  ...props
}: ChoiceRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choice = props.options.find(option => option.value === props.value);
  return (
    <>
      <ListRow
        title={props.title}
        subtitle={subtitle}
        value={choice?.label}
        trailing={
          choice ? undefined : (
            <Badge label={t("data.mapping.choose")} color="warningText" />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
