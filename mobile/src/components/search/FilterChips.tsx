// The chips that Postings and Gazette share.
import {
  countrySpellings,
  MAIN_REGIONS,
  ministryName,
  regionName,
  REGIONS,
  type Catalogue,
  type Region,
} from "@destinos/core";
import { useMemo, useState, type ReactElement } from "react";
import { useWords } from "@/hooks/useWords";
import { Chip } from "../base/Chip";
import { OptionSheet } from "../form/OptionSheet";
import { SearchableSheet } from "../form/SearchableSheet";

interface Choice<Value> {
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Turns one value on and off. A link may hold the opposite value, which the chip then names. */
export function ToggleChip({
  label,
  oppositeLabel,
  sets = true,
  value,
  onChange,
}: Choice<boolean> & { label: string; oppositeLabel: string; sets?: boolean }): ReactElement {
  const on = value !== undefined;
  return (
    <Chip
      role="checkbox"
      aria-checked={on}
      label={value === !sets ? oppositeLabel : label}
      active={on}
      onPress={() => onChange(on ? undefined : sets)}
    />
  );
}

/** Opens a short list. `values` is asked only then. */
export function ChoiceChip<Value extends string>({
  title,
  allLabel,
  values,
  labelOf,
  value,
  onChange,
}: Choice<Value> & {
  title: string;
  allLabel: string;
  values(): readonly Value[];
  labelOf(value: Value): string;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ? labelOf(value) : title}
        active={Boolean(value)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
          options={[
            { value: undefined, label: allLabel },
            ...values().map((each) => ({ value: each, label: labelOf(each) })),
          ]}
        />
      )}
    </>
  );
}

export function RegionChip(choice: Choice<Region>): ReactElement {
  const { t, language } = useWords();
  return (
    <ChoiceChip
      {...choice}
      title={t("search.region")}
      allLabel={t("search.allRegions")}
      values={() => [...new Set([...MAIN_REGIONS, ...REGIONS])]}
      labelOf={(region) => regionName(region, language)}
    />
  );
}

export function MinistryChip({
  ministries,
  ...choice
}: Choice<string> & { ministries(): string[] }): ReactElement {
  const { t, language } = useWords();
  const nameOf = (id: string): string => ministryName(id, language);
  return (
    <ChoiceChip
      {...choice}
      title={t("search.ministry")}
      allLabel={t("search.allMinistries")}
      values={() => ministries().sort((a, b) => nameOf(a).localeCompare(nameOf(b)))}
      labelOf={nameOf}
    />
  );
}

/** `countries` may name one country many times. */
export function CountryChip({
  countries,
  value,
  onChange,
}: Choice<string> & { countries: Catalogue["gazetteCountries"] | undefined }): ReactElement {
  const { t, country } = useWords();
  const [open, setOpen] = useState(false);
  const needed = open || Boolean(value);
  const options = useMemo(() => {
    if (!needed) return [];
    return [...new Map(countries?.map((named) => [named.countryId, named]))].map(([id, named]) => ({
      value: id,
      label: country(named),
      spellings: [named.countryNameEs, named.countryNameEn, ...countrySpellings(id)].join(" "),
    }));
  }, [needed, countries, country]);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? value ?? t("postings.country")}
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

/** Both ends of a range count as one filter. */
const START_OF_RANGE: Record<string, string> = { levelMax: "levelMin", to: "from" };

/** Leads the row while any filter is on, because the chips that are on may be scrolled out of sight. */
export function ClearChip({
  picked,
  onChange,
}: {
  picked: object;
  onChange(fields: Record<string, undefined>): void;
}): ReactElement | null {
  const { t } = useWords();
  const names = Object.entries(picked).flatMap(([name, value]) => (value === undefined ? [] : name));
  const count = new Set(names.map((name) => START_OF_RANGE[name] ?? name)).size;
  if (count === 0) return null;
  return (
    <Chip
      label={t("search.picked", { count })}
      aria-label={t("search.remove", { name: t("search.picked", { count }) })}
      icon="close"
      onPress={() => onChange(Object.fromEntries(names.map((name) => [name, undefined])))}
    />
  );
}
