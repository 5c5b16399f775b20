import { MAX_LEVEL, MIN_LEVEL, type PostingFilter } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/base/Chip";
import { Labelled } from "@/components/form/Field";
import { FilterSheet } from "@/components/form/FilterSheet";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

type Range = Pick<PostingFilter, "levelMin" | "levelMax">;
const LEVELS = Array.from({ length: MAX_LEVEL - MIN_LEVEL + 1 }, (_, index) => MIN_LEVEL + index);

export function LevelSheet({
  range,
  onChange,
  onClose,
}: {
  range: Range;
  onChange(range: Range): void;
  onClose(): void;
}): ReactElement {
  const { t } = useWords();
  const { levelMin = MIN_LEVEL, levelMax = MAX_LEVEL } = range;
  const ends = [
    {
      label: t("postings.levelFrom"),
      chosen: levelMin,
      to: (level: number) => ({ levelMin: level, levelMax: Math.max(level, levelMax) }),
    },
    {
      label: t("postings.levelTo"),
      chosen: levelMax,
      to: (level: number) => ({ levelMin: Math.min(level, levelMin), levelMax: level }),
    },
  ];
  return (
    <FilterSheet
      onClear={() => onChange({ levelMin: undefined, levelMax: undefined })}
      title={t("postings.level")}
      onClose={onClose}
    >
      {ends.map(({ label, chosen, to }) => (
        <Labelled key={label} label={label}>
          <View role="radiogroup" aria-label={label} style={layout.wrap}>
            {LEVELS.map((level) => (
              <Chip
                key={level}
                role="radio"
                aria-checked={level === chosen}
                label={`${level}`}
                active={level === chosen}
                onPress={() => onChange(to(level))}
              />
            ))}
          </View>
        </Labelled>
      ))}
    </FilterSheet>
  );
}
