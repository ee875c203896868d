import type { ReactNode } from "react";
import { View } from "react-native";
import { Sheet } from "./Sheet";
import { SheetRow, type SheetRowContent } from "./SheetRow";

export interface MenuAction extends SheetRowContent {
  onPress(): void;
}

/** Closes, then runs the chosen action, which may open another sheet. */
export function MenuSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(action => (
          <SheetRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
