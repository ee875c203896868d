import type { ReactNode } from "react";
import { View } from "react-native";
import type { ListedApp } from "../../appStore/storeApps";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Touchable } from "../../components/Touchable";
import { RADII } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { StoreAppIcon } from "./StoreAppIcon";

interface AppCheckboxProps {
  app: ListedApp;
  description: string | null;
  isChecked: boolean;
  onPress(): void;
}

export function AppCheckbox({
  app,
  description,
  isChecked,
  onPress,
}: AppCheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        leading={<StoreAppIcon app={app} />}
        title={app.name}
        subtitle={description ?? undefined}
        trailing={
          <View style={[styles.box, isChecked && styles.checkedBox]}>
            {isChecked && <Icon name="check" size={12} color="onAccent" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
