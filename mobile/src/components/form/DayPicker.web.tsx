import { useContext, type ReactElement } from "react";
import { round, SchemeContext, size, space, typeScale, usePalette } from "@/theme";
import type { DayPickerProps } from "./DayPicker";

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactElement {
  const palette = usePalette();
  const style = {
    boxSizing: "border-box",
    minHeight: size.control,
    padding: `0 ${space.gap}px`,
    border: `1px solid ${palette.outline}`,
    borderRadius: round.input,
    background: palette.surface,
    color: palette.text,
    colorScheme: useContext(SchemeContext),
    font: `${typeScale.body.fontSize}px system-ui, sans-serif`,
  } as const;
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ""}
      onChange={({ target }) => onChange(target.value || undefined)}
      style={style}
    />
  );
}
