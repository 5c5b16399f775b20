import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, Platform, RefreshControl, StyleSheet, View, type ListRenderItem } from "react-native";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { layout, space, usePalette } from "@/theme";
import { MovableCell } from "./MovableCell";
import { Freshness, Waiting, type QueryState } from "./QueryStates";

interface Props<Item> {
  query: QueryState &
    Partial<{ hasNextPage: boolean; isFetching: boolean; fetchNextPage(): Promise<unknown> }>;
  items: Item[];
  renderItem: ListRenderItem<Item>;
  title?: ReactNode;
  /** Stays mounted when the list empties, so that a search field keeps its focus. */
  controls?: ReactNode;
  empty: ReactElement;
}

/** As many as a phone shows whole below a list's controls. */
export const FIRST_CARDS = 2;

const keyOf = ({ id }: { id: string }): string => id;

// The list finds its place by its cells' extents, and stalls in a gap that belongs to none of them.
const styles = StyleSheet.create({
  list: { gap: 0 },
  above: { paddingBottom: space.gap },
  below: { paddingTop: space.gap },
});
const Gap = (): ReactElement => <View style={styles.below} />;

/** The cards at the top follow a change at once, and the rest when typing leaves time for them. */
function useTopFirst<Item extends { id: string }>(items: Item[]): Item[] {
  const earlier = useAfterPaint(items);
  if (earlier === items) return items;
  const top = items.slice(0, FIRST_CARDS);
  const topIds = top.map(keyOf);
  return [...top, ...earlier.slice(FIRST_CARDS, items.length).filter(({ id }) => !topIds.includes(id))];
}

export function CardList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  title,
  controls,
  empty,
}: Props<Item>): ReactElement {
  const { accent } = usePalette();
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      ref={list}
      data={useTopFirst(items)}
      CellRendererComponent={Platform.OS === "web" ? MovableCell : undefined}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={FIRST_CARDS}
      maxToRenderPerBatch={4}
      windowSize={5}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, styles.list]}
      ListHeaderComponentStyle={styles.above}
      ListFooterComponentStyle={styles.below}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={accent} colors={[accent]} />
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage?.()}
      ListHeaderComponent={
        <View style={layout.stack}>
          {title}
          <Freshness query={query} />
          {controls}
        </View>
      }
      ListEmptyComponent={query.data ? empty : <Waiting query={query} cards={3} />}
      ListFooterComponent={query.data && query.hasNextPage ? <Waiting query={query} /> : null}
    />
  );
}
