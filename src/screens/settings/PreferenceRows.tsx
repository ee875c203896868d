import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import {
  OptionSheet,
  type SheetOption,
} from "../../components/sheets/OptionSheet";
import { LANGUAGE_NAMES, LANGUAGES } from "../../i18n/languages";
import { usePreferencesStore } from "../../state/contexts";
import type { Preferences } from "../../state/preferences";

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: SheetOption<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const store = usePreferencesStore();
  const value = useStore(store, preferences => preferences[name]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={choice => store.setState({ [name]: choice })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="appearance"
      icon="circle-half-stroke"
      title={t("settings.appearance.title")}
      options={[
        {
          value: "system",
          icon: "circle-half-stroke",
          label: t("settings.appearance.system"),
        },
        { value: "light", icon: "sun", label: t("settings.appearance.light") },
        { value: "dark", icon: "moon", label: t("settings.appearance.dark") },
      ]}
    />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="language"
      icon="language"
      title={t("settings.language.title")}
      options={[
        { value: "system", label: t("settings.language.system") },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
    />
  );
}
