import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { IconButton } from "../../../components/Button";
import { Chip, ChipBar } from "../../../components/Chip";
import { useBottomInset } from "../../../components/Screen";
import type { AssetFile } from "../../../domain/records";
import { SPACING } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { AttachmentPicker } from "../fields/AttachmentPicker";
import { ItemPropertyChips, StatusChip } from "../fields/ItemPropertyChips";
import type { ComposerValues } from "./useComposerForm";

/** The property chips, which stay above the keyboard. */
export function ComposerToolbar({
  values,
  onChange,
  onAddAssets,
}: {
  values: ComposerValues;
  onChange(changes: Partial<ComposerValues>): void;
  onAddAssets(assets: AssetFile[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        style={[styles.toolbar, { paddingBottom: bottomInset + SPACING.sm }]}>
        <View style={styles.chips}>
          <ChipBar>
            <AttachmentPicker
              onPick={onAddAssets}
              renderButton={buttonProps => (
                <IconButton icon="paperclip" {...buttonProps} />
              )}
            />
            <ItemPropertyChips item={values} onChange={onChange} />
            <StatusChip
              status={values.status}
              onSelect={status => onChange({ status })}
            />
            <Chip
              role="checkbox"
              icon="box-archive"
              label={t("common.staged")}
              isMuted
              isSelected={values.staged}
              onPress={() => onChange({ staged: !values.staged })}
            />
          </ChipBar>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { paddingTop: SPACING.sm, backgroundColor: colors.background },
  chips: { maxWidth: "100%", alignSelf: "center" },
}));
