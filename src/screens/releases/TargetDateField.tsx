import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import { Chip, ChipGroup } from "../../components/Chip";
import { Section } from "../../components/Section";
import { toCalendarDate, toLocalNoon } from "../../domain/calendarDates";
import { useFormatters, useServices } from "../../state/contexts";
import { useTheme } from "../../theme/useTheme";

export function TargetDateField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(value: string | null): void;
}): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const { formatLongDate, locale } = useFormatters();
  const { clock, views } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = toCalendarDate(clock.now());
  const label = value ? formatLongDate(value) : t("releases.noDate");

  function togglePicker(): void {
    Keyboard.dismiss();
    // iOS's inline calendar reports no tap on the day that it already shows as selected.
    if (!value && Platform.OS === "ios") {
      onChange(today);
    }
    setIsPickerOpen(!isPickerOpen);
  }

  function applyDate(date: string | null): void {
    // The inline calendar also reports each turn of its month wheel, so it stays open.
    setIsPickerOpen(date !== null && Platform.OS === "ios");
    onChange(date);
  }

  return (
    <Section title={t("releases.detail.targetDate")}>
      <ChipGroup>
        <Chip
          icon="calendar"
          label={label}
          accessibilityLabel={`${t("releases.detail.targetDate")}: ${label}`}
          isMuted={!value}
          isSelected={isPickerOpen}
          onPress={togglePicker}
        />
        {value && (
          <Chip
            label={t("common.remove")}
            accessibilityLabel={t("releases.editor.clearDate")}
            onPress={() => applyDate(null)}
          />
        )}
      </ChipGroup>
      {isPickerOpen && (
        <views.DatePicker
          value={toLocalNoon(value ?? today)}
          colorScheme={scheme}
          accentColor={colors.accent}
          locale={locale}
          onChange={date => applyDate(toCalendarDate(date))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
