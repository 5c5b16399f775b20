import { countrySpellings, type Posting } from "@destinos/core";
import { useMemo, useState, type ReactElement } from "react";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";
import { Chip } from "./base/Chip";
import { SearchableSheet } from "./form/SearchableSheet";

export function CountryChip({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(countryId: string | undefined): void;
}): ReactElement {
  const { t, country } = useWords();
  const [open, setOpen] = useState(false);
  const postings = useCatalogue().data?.postings;
  const needed = open || Boolean(value);
  const options = useMemo(() => {
    if (!needed) return [];
    const samples = new Map<string, Posting>(postings?.map((posting) => [posting.countryId, posting]));
    return [...samples].map(([id, posting]) => ({
      value: id,
      label: country(posting),
      spellings: [posting.countryNameEs, posting.countryNameEn, ...countrySpellings(id)].join(" "),
    }));
  }, [needed, postings, country]);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? t("postings.country")}
        active={Boolean(value)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchableSheet
          title={t("postings.country")}
          allLabel={t("postings.allCountries")}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
