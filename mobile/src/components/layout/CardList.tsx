import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, RefreshControl, View, type ListRenderItem } from "react-native";
import { layout, usePalette } from "@/theme";
import { usePageStyles } from "./Page";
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

const idOf = ({ id }: { id: string }): string => id;

export function CardList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  title,
  controls,
  empty,
}: Props<Item>): ReactElement {
  const { accent } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageStyles().content}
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
      ListFooterComponent={query.hasNextPage ? <Waiting query={query} /> : null}
    />
  );
}
