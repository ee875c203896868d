import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from "react";
import { View } from "react-native";

/**
 * A FlashList `CellRendererComponent` for a list that loses rows. Layout events
 * are asynchronous, and FlashList throws when one names an index that is gone,
 * so each goes to the cell's current handler, or nowhere after it unmounts.
 */
export function ListCell({
  onLayout,
  ...props
}: ComponentProps<typeof View>): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...props} onLayout={event => currentHandler.current?.(event)} />
  );
}
