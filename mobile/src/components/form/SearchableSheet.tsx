import { compareText, fold, NameSearch } from "@destinos/core";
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
  const search = useMemo(() => {
    const sorted = [...options].sort((a, b) => compareText(fold(a.label), fold(b.label)));
    return new NameSearch(sorted, ({ label, spellings }) => ({ name: label, spellings }));
  }, [options]);
  const found = search.search(query);
  return (
    <OptionSheet
      {...rest}
      options={query ? found : [{ value: undefined, label: allLabel }, ...found]}
      search={<SearchBox hint={rest.title} onSearch={setQuery} />}
    />
  );
}
