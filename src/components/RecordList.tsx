import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";

/**
 * Layout events are asynchronous, and FlashList throws when one names an index
 * that is gone (Shopify/flash-list#2291). Each therefore goes to the cell's
 * current handler, or nowhere after the cell unmounts.
 */
function ListCell({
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

/** A FlashList whose rows can move or leave while it is on screen. */
export function RecordList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // An edit moves its row to the top, and the viewport must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
