import {
  distinct,
  GROUPS,
  MAX_LEVEL,
  MIN_LEVEL,
  MISSION_TYPES,
  POSTING_SORTS,
  type PostingFilter,
} from "@destinos/core";
import { memo, useMemo, useState, type ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Chip, ChipTrack } from "@/components/base/Chip";
import { CountryChip } from "@/components/CountryChip";
import { OptionSheet } from "@/components/form/OptionSheet";
import { SearchableSheet } from "@/components/form/SearchableSheet";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useGate } from "@/hooks/useGate";
import { useWords } from "@/hooks/useWords";
import { LevelSheet } from "./LevelSheet";

interface Props {
  filter: PostingFilter;
  onChange(filter: PostingFilter): void;
}

type SheetName = "missionType" | "group" | "level" | "postName";

export const PostingFilters = memo(function PostingFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useWords();
  const gate = useGate("advancedFilters");
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const catalogue = useCatalogue().data;
  const postings = sheet === "postName" ? catalogue?.postings : undefined;
  const postNames = useMemo(
    () =>
      distinct(postings?.flatMap(({ active, postName }) => (active ? postName : [])) ?? []).map((name) => ({
        value: name,
        label: name,
      })),
    [postings],
  );
  const { missionType, group, levelMin, levelMax, postName } = filter;
  const set =
    <Key extends keyof PostingFilter>(key: Key) =>
    (value: PostingFilter[Key]): void =>
      onChange({ ...filter, [key]: value });
  const close = (): void => setSheet(null);

  const advancedChip = (
    name: Exclude<SheetName, "missionType">,
    chosen: string | undefined,
  ): ReactElement => (
    <Chip
      label={chosen ?? t(`postings.${name}`)}
      aria-label={gate.allowed ? undefined : t("postings.locked", { name: t(`postings.${name}`) })}
      active={Boolean(chosen)}
      icon={gate.allowed ? "chevron-down" : "lock-closed"}
      onPress={() => gate.pass(() => setSheet(name))}
    />
  );

  return (
    <>
      <ChipTrack>
        <CountryChip value={filter.country} onChange={set("country")} />
        <Chip
          label={t(missionType ? `missionTypes.${missionType}` : "postings.missionType")}
          active={Boolean(missionType)}
          icon="chevron-down"
          onPress={() => setSheet("missionType")}
        />
        {advancedChip("group", group && `${t("postings.group")} ${group}`)}
        {advancedChip(
          "level",
          (levelMin ?? levelMax)
            ? t("postings.levelRange", { min: levelMin ?? MIN_LEVEL, max: levelMax ?? MAX_LEVEL })
            : undefined,
        )}
        {advancedChip("postName", postName)}
      </ChipTrack>
      {sheet === "missionType" && (
        <OptionSheet
          title={t("postings.missionType")}
          value={missionType}
          onChange={set("missionType")}
          onClose={close}
          options={[
            { value: undefined, label: t("postings.allTypes") },
            ...MISSION_TYPES.map((value) => ({ value, label: t(`missionTypes.${value}`) })),
          ]}
        />
      )}
      {sheet === "group" && (
        <OptionSheet
          title={t("postings.group")}
          value={group}
          onChange={set("group")}
          onClose={close}
          options={[
            { value: undefined, label: t("postings.allGroups") },
            ...GROUPS.map((value) => ({ value, label: value })),
          ]}
        />
      )}
      {sheet === "level" && (
        <LevelSheet range={filter} onChange={(range) => onChange({ ...filter, ...range })} onClose={close} />
      )}
      {sheet === "postName" && (
        <SearchableSheet
          title={t("postings.postName")}
          allLabel={t("postings.allPosts")}
          options={postNames}
          value={postName}
          onChange={set("postName")}
          onClose={close}
        />
      )}
    </>
  );
});

export const SortButton = memo(function SortButton({ filter, onChange }: Props): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const { sort = "city" } = filter;
  return (
    <>
      <Button
        kind="plain"
        icon="swap-vertical"
        label={t(`postings.sorts.${sort}`)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t("postings.sort")}
          value={sort}
          onChange={(value) => onChange({ ...filter, sort: value })}
          onClose={() => setOpen(false)}
          options={POSTING_SORTS.map((value) => ({ value, label: t(`postings.sorts.${value}`) }))}
        />
      )}
    </>
  );
});
