import { distinct, GROUPS, MISSION_TYPES, type Posting, type PostingFilter } from "@destinos/core";
import { memo, useMemo, useState, type ReactElement } from "react";
import { Chip, ChipTrack } from "@/components/base/Chip";
import { OptionSheet } from "@/components/form/OptionSheet";
import { SearchableSheet } from "@/components/form/SearchableSheet";
import {
  ChoiceChip,
  ClearChip,
  CountryChip,
  MinistryChip,
  RegionChip,
  ToggleChip,
} from "@/components/search/FilterChips";
import { levelsText } from "@/components/search/HowItWasRead";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useGate } from "@/hooks/useGate";
import { useWords } from "@/hooks/useWords";
import { LevelSheet } from "./LevelSheet";

type Props = PostingFilter & { onChange(fields: PostingFilter): void };
type SheetName = "group" | "level" | "postName";

function valuesOf(postings: Posting[] | undefined, field: "postName" | "ministry"): string[] {
  return distinct(postings?.flatMap((posting) => (posting.active ? posting[field] : [])) ?? []);
}

/** The filters that are part of GO. For a free user each leads to the Paywall, and opens after buying. */
function AdvancedChips({ group, levelMin, levelMax, postName, onChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const gate = useGate("advancedFilters");
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const catalogue = useCatalogue().data;
  const postings = sheet === "postName" ? catalogue?.postings : undefined;
  const postNames = useMemo(
    () => valuesOf(postings, "postName").map((name) => ({ value: name, label: name })),
    [postings],
  );
  const close = (): void => setSheet(null);

  const chip = (name: SheetName, chosen: string | undefined): ReactElement => (
    <Chip
      label={(gate.allowed && chosen) || t(`postings.${name}`)}
      aria-label={gate.allowed ? undefined : t("postings.locked", { name: t(`postings.${name}`) })}
      active={gate.allowed && Boolean(chosen)}
      icon={gate.allowed ? "chevron-down" : "lock-closed"}
      onPress={() => gate.pass(() => setSheet(name))}
    />
  );

  return (
    <>
      {chip("group", group && `${t("postings.group")} ${group}`)}
      {chip("level", (levelMin ?? levelMax) ? levelsText(words, levelMin, levelMax) : undefined)}
      {chip("postName", postName)}
      {sheet === "group" && (
        <OptionSheet
          title={t("postings.group")}
          value={group}
          onChange={(value) => onChange({ group: value })}
          onClose={close}
          options={[
            { value: undefined, label: t("postings.allGroups") },
            ...GROUPS.map((value) => ({ value, label: value })),
          ]}
        />
      )}
      {sheet === "level" && <LevelSheet range={{ levelMin, levelMax }} onChange={onChange} onClose={close} />}
      {sheet === "postName" && (
        <SearchableSheet
          title={t("postings.postName")}
          allLabel={t("postings.allPosts")}
          options={postNames}
          value={postName}
          onChange={(value) => onChange({ postName: value })}
          onClose={close}
        />
      )}
    </>
  );
}

export const PostingFilters = memo(function PostingFilters({ onChange, ...picked }: Props): ReactElement {
  const { t } = useWords();
  const postings = useCatalogue().data?.postings;
  const bound = <Key extends keyof PostingFilter>(key: Key) => ({
    value: picked[key],
    onChange: (value: PostingFilter[Key]) => onChange({ [key]: value }),
  });

  return (
    <ChipTrack>
      <ClearChip picked={picked} onChange={onChange} />
      <ToggleChip label={t("postings.open")} oppositeLabel={t("postings.notOpen")} {...bound("open")} />
      <ToggleChip label={t("postings.vacant")} oppositeLabel={t("postings.notVacant")} {...bound("vacant")} />
      <RegionChip {...bound("region")} />
      <CountryChip countries={postings} {...bound("country")} />
      <ChoiceChip
        title={t("postings.missionType")}
        allLabel={t("postings.allTypes")}
        values={() => MISSION_TYPES}
        labelOf={(type) => t(`missionTypes.${type}`)}
        {...bound("missionType")}
      />
      <ToggleChip
        sets={false}
        label={t("postings.notDiplomatsOnly")}
        oppositeLabel={t("postings.diplomatsOnly")}
        {...bound("diplomatsOnly")}
      />
      <MinistryChip ministries={() => valuesOf(postings, "ministry")} {...bound("ministry")} />
      <AdvancedChips {...picked} onChange={onChange} />
    </ChipTrack>
  );
});
