import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { withSearch, type RecentSearches } from "@/application/recentSearches";
import type { ListFilter } from "@/hooks/useListFilter";
import { useOnFocus } from "@/hooks/useOnFocus";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { IconButton } from "../base/Button";
import { Chip, ChipTrack } from "../base/Chip";
import { SearchBox } from "../form/SearchBox";

interface Props {
  name: keyof RecentSearches;
  list: ListFilter<{ q?: string }>;
  /** A search that finds nothing is not worth offering again. */
  hasResults: boolean;
}

/** A list's search box. Once it has been tapped, the recent searches show below it while it is empty. */
export function ListSearchBox({ name, list, hasResults }: Props): ReactElement {
  const { t } = useWords();
  const { recentSearches } = useServices();
  const recent = useStore(recentSearches, (lists) => lists[name]);
  const keep = (texts: string[]): void => void recentSearches.setState({ [name]: texts });
  // They stay when the box is left, or the list would move under the finger that left it.
  const [tapped, setTapped] = useState(false);
  useOnFocus(() => setTapped(false));

  return (
    <>
      <SearchBox
        key={list.boxKey}
        hint={t(`${name}.searchHint`)}
        startsWith={list.filter.q}
        onSearch={list.type}
        onFocus={() => setTapped(true)}
        onFinish={(q) => {
          list.finishTyping(q);
          if (q.trim() && hasResults) keep(withSearch(recent, q));
        }}
      />
      {tapped && !list.filter.q && recent.length > 0 && (
        <ChipTrack>
          {recent.map((q) => (
            <Chip
              key={q}
              label={q}
              aria-label={t("search.recent", { text: q })}
              icon="time-outline"
              onPress={() => {
                list.change({ q });
                keep(withSearch(recent, q));
              }}
            />
          ))}
          <IconButton icon="trash-outline" ink="muted" label={t("search.forget")} onPress={() => keep([])} />
        </ChipTrack>
      )}
    </>
  );
}
