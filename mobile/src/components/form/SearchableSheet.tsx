import { compareText, fold, pageOf, TextIndex } from "@destinos/core";
import { useMemo, useState, type ReactElement } from "react";
import { OptionSheet } from "./OptionSheet";
import { SearchBox } from "./SearchBox";
import type { Option } from "./Segments";

interface Props {
  title: string;
  /** The first option, which lifts the filter. */
  allLabel: string;
  options: (Option<string> & { spellings?: string })[];
  value: string | undefined;
  onChange(value: string | undefined): void;
  onClose(): void;
}

/** A long list of a filter's values, in alphabetical order. */
export function SearchableSheet({ allLabel, options, ...rest }: Props): ReactElement {
  const [query, setQuery] = useState("");
  const { sorted, index } = useMemo(() => {
    const inOrder = [...options].sort((a, b) => compareText(fold(a.label), fold(b.label)));
    return {
      sorted: inOrder,
      index: new TextIndex(
        inOrder.map(({ label, spellings = "" }) => ({ text: label, spellings, facets: [] })),
      ),
    };
  }, [options]);
  const found = pageOf(sorted, index.find(query), {}).items;
  return (
    <OptionSheet
      {...rest}
      options={query ? found : [{ value: undefined, label: allLabel }, ...found]}
      search={<SearchBox hint={rest.title} onSearch={setQuery} />}
    />
  );
}
