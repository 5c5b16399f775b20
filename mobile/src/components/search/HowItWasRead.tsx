import { MAX_LEVEL, MIN_LEVEL, regionName, type Condition, type Criterion, type Query } from "@destinos/core";
import { memo, type ReactElement } from "react";
import { useGate } from "@/hooks/useGate";
import { useWords, type Words } from "@/hooks/useWords";
import { Chip, ChipTrack } from "../base/Chip";
import { Txt } from "../base/Txt";

/** Plain words, cities and countries are marked on the cards instead. */
function deservesChip(condition: Condition): boolean {
  if (condition.negated) return true;
  if (condition.type === "place") return condition.anyOf.some(({ region }) => region);
  return condition.type !== "words" && condition.type !== "reference" && condition.type !== "missionType";
}

export function levelsText({ t }: Words, min = MIN_LEVEL, max = MAX_LEVEL): string {
  return min === max ? `${t("postings.level")} ${min}` : t("postings.levelRange", { min, max });
}

/** The app's own name for a condition, where it has one, and otherwise the words that were typed. */
function labelOf(words: Words, criterion: Criterion & { text?: string }): string {
  const { t, language } = words;
  const typed = criterion.text ?? "";
  if (criterion.negated) return typed;
  switch (criterion.type) {
    case "place": {
      const regions = criterion.anyOf.flatMap(({ region }) => (region ? regionName(region, language) : []));
      return regions.length === criterion.anyOf.length ? regions.join(", ") : typed;
    }
    case "group":
      return `${t("postings.group")} ${criterion.anyOf.join(", ")}`;
    case "level":
      return criterion.anyOf.map(({ min, max }) => levelsText(words, min, max)).join(", ");
    case "nature":
      return criterion.anyOf.map((nature) => t(`gazette.natures.${nature}`)).join(", ");
    case "procedure":
      return criterion.anyOf.map((procedure) => t(`provisions.${procedure}`)).join(", ");
    case "postName":
      return criterion.anyOf.join(", ");
    default:
      return typed.charAt(0).toUpperCase() + typed.slice(1);
  }
}

interface Props {
  /** The text that was read. */
  q: string;
  query: Query | undefined;
  /** Filters in the address that need GO, which this user lacks. */
  lockedFilters?: Criterion[];
  onChange(fields: { q: string }): void;
}

/** Says which words were corrected, and shows each recognised condition as a chip that takes it out again. */
export const HowItWasRead = memo(function HowItWasRead({
  q,
  query,
  lockedFilters = [],
  onChange,
}: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const gate = useGate("advancedFilters");
  const conditions = query?.conditions.filter(deservesChip) ?? [];
  const locked = [...(query?.locked ?? []), ...lockedFilters];
  const without = ({ start, end }: Condition): string =>
    `${q.slice(0, start).trim()} ${q.slice(end).trim()}`.trim();

  return (
    <>
      {query?.corrections.map(({ typed, read }, index) => (
        <Txt key={index} kind="caption" ink="muted" aria-live="polite">
          {t("search.corrected", { typed, read })}
        </Txt>
      ))}
      {conditions.length + locked.length > 0 && (
        <ChipTrack>
          {locked.map((criterion, index) => (
            <Chip
              key={`locked ${index}`}
              icon="lock-closed"
              label={t("search.needsGo", { name: labelOf(words, criterion) })}
              onPress={() => gate.pass()}
            />
          ))}
          {conditions.map((condition) => (
            <Chip
              key={condition.start}
              active
              icon="close"
              label={labelOf(words, condition)}
              aria-label={t("search.remove", { name: labelOf(words, condition) })}
              onPress={() => onChange({ q: without(condition) })}
            />
          ))}
        </ChipTrack>
      )}
    </>
  );
});
