import type { Posting } from "@destinos/core";
import { useState, type ReactElement } from "react";
import { Labelled, PickerBox } from "@/components/form/Field";
import { OptionSheet } from "@/components/form/OptionSheet";
import { SearchBox } from "@/components/form/SearchBox";
import { postingName } from "@/components/pay/payWords";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useFavouriteIds } from "@/hooks/useFavourites";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";

interface Props {
  posting?: Posting;
  onChange(posting: Posting): void;
}

export function PostingSheet({ posting, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const { t, euros } = useWords();
  const [q, setQ] = useState("");
  const today = useToday();
  const favourites = new Set(useFavouriteIds());
  const matches = useCatalogue().data?.search.search({ q }, { today }).items ?? [];
  // The posts that someone estimates or compares are mostly their favourites.
  const found = [
    ...matches.filter(({ id }) => favourites.has(id)),
    ...matches.filter(({ id }) => !favourites.has(id)),
  ];
  return (
    <OptionSheet
      title={t("calculator.choosePosting")}
      search={<SearchBox hint={t("postings.searchHint")} onSearch={setQ} />}
      options={found.map((item) => ({
        value: item.id,
        label: postingName(item),
        note: [
          item.missionName,
          item.level && `N${item.level}`,
          euros(item.specificAllowanceEur),
          item.postCode,
        ]
          .filter(Boolean)
          .join(" · "),
      }))}
      value={posting?.id}
      onChange={(id) => found.filter((item) => item.id === id).forEach(onChange)}
      onClose={onClose}
    />
  );
}

export function PostingPicker({ posting, error, onChange }: Props & { error?: string }): ReactElement {
  const { t, day } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <Labelled
      label={t("posting.title")}
      error={error}
      note={
        posting && `${posting.missionName} · ${t("postings.figuresOf", { date: day(posting.figuresDate) })}`
      }
    >
      <PickerBox
        label={t("posting.title")}
        text={posting ? postingName(posting) : t("calculator.choosePosting")}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <PostingSheet posting={posting} onChange={onChange} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
