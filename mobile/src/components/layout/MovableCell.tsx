import { useEffect, useRef, type ReactElement } from "react";
import { View, type CellRendererProps, type LayoutChangeEvent } from "react-native";

/**
 * A list's cell for the browser, which reports a change of size but not a move. A card that keeps its key and
 * changes its place must report that itself, or the list loses track of its rows and stops scrolling.
 */
export function MovableCell<Item>({
  index,
  onLayout,
  style,
  children,
}: CellRendererProps<Item>): ReactElement {
  const cell = useRef<View>(null);
  const reportedIndex = useRef(index);
  useEffect(() => {
    if (reportedIndex.current === index) return;
    reportedIndex.current = index;
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    );
  }, [index, onLayout]);
  return (
    <View ref={cell} style={style} onLayout={onLayout}>
      {children}
    </View>
  );
}
