import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useContext, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useWords } from "@/hooks/useWords";
import { SchemeContext } from "@/theme";
import { PickerBox } from "./Field";

export interface DayPickerProps {
  label: string;
  value: string | undefined;
  onChange(day: string | undefined): void;
}

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactElement {
  const { t, day, language } = useWords();
  const scheme = useContext(SchemeContext);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        text={value ? day(value) : t("gazette.anyDate")}
        icon="calendar-outline"
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          locale={language}
          themeVariant={scheme}
          value={value ? parseISO(value) : new Date()}
          onValueChange={(_event, date) => {
            if (Platform.OS !== "ios") setOpen(false);
            onChange(format(date, "yyyy-MM-dd"));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
