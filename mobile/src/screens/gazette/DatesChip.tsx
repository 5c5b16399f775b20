import type { GazetteFilter } from "@destinos/core";
import { useState, type ReactElement } from "react";
import { Chip } from "@/components/base/Chip";
import { DayPicker } from "@/components/form/DayPicker";
import { Labelled } from "@/components/form/Field";
import { FilterSheet } from "@/components/form/FilterSheet";
import { useWords } from "@/hooks/useWords";

type Range = Pick<GazetteFilter, "from" | "to">;

export function DatesChip({
  range: { from, to },
  onChange,
}: {
  range: Range;
  onChange(range: Range): void;
}): ReactElement {
  const { t, day } = useWords();
  const [open, setOpen] = useState(false);
  const chosen =
    from && to
      ? `${day(from)} – ${day(to)}`
      : from
        ? `${t("gazette.from")} ${day(from)}`
        : to && `${t("gazette.to")} ${day(to)}`;
  return (
    <>
      <Chip
        label={chosen ?? t("gazette.dates")}
        active={Boolean(chosen)}
        icon="calendar-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet
          title={t("gazette.dates")}
          onClear={() => onChange({ from: undefined, to: undefined })}
          onClose={() => setOpen(false)}
        >
          <Labelled label={t("gazette.from")}>
            <DayPicker
              label={t("gazette.from")}
              value={from}
              onChange={(value) => onChange({ from: value, to })}
            />
          </Labelled>
          <Labelled
            label={t("gazette.to")}
            error={from && to && from > to ? t("gazette.badRange") : undefined}
          >
            <DayPicker
              label={t("gazette.to")}
              value={to}
              onChange={(value) => onChange({ from, to: value })}
            />
          </Labelled>
        </FilterSheet>
      )}
    </>
  );
}
