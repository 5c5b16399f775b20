import { isOpenCall, type GazetteItem } from "@destinos/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Block, Fact } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { Txt } from "@/components/base/Txt";
import { daysLeftText, subjectOf } from "@/components/gazette/callWords";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { shareCalendar } from "@/infrastructure/sharing";
import { round, space, themed } from "@/theme";

const useStyles = themed((palette) => ({
  quote: { backgroundColor: palette.inset, borderRadius: round.inset, padding: space.gap, gap: space.tiny },
}));

function AddToCalendar({ item, today }: { item: GazetteItem; today: string }): ReactElement {
  const words = useWords();
  const { t } = words;
  const adding = useMutation({
    async mutationFn() {
      // Loaded only now, to keep the calendar library out of the web app's first download.
      const { calendarFile } = await import("@/application/calendarFile");
      const deadlines = item.closingDates.map(({ day, label }, index) => ({
        id: `${item.gazetteRef}-${index}`,
        day,
        title: [t("calls.calendarTitle", { subject: subjectOf(words, item) }), label]
          .filter(Boolean)
          .join(" · "),
        description: [item.deadlineText, t("calls.holidayNote"), item.officialUrl]
          .filter(Boolean)
          .join("\n\n"),
        url: item.officialUrl,
      }));
      await shareCalendar(
        `${item.gazetteRef}.ics`,
        calendarFile(deadlines.filter(({ day }) => day >= today)),
      );
    },
  });
  return (
    <>
      {adding.isError && <Notice tone="danger" text={t("calls.calendarFailed")} />}
      <Button
        kind="outline"
        icon="calendar-outline"
        label={t("calls.addToCalendar")}
        busy={adding.isPending}
        onPress={() => adding.mutate()}
      />
    </>
  );
}

/** Each closing date that we worked out, beside the sentence that it came from. */
export function DeadlineBlock({ item, corrected }: { item: GazetteItem; corrected: boolean }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const dates = item.annulled ? [] : item.closingDates;
  return (
    <Block title={t("calls.deadline")}>
      {dates.map(({ day, label }) => (
        <Fact
          key={`${day} ${label}`}
          label={label ?? t("calls.closingDate")}
          value={words.day(day)}
          note={
            dates.length > 1 && (day >= today ? daysLeftText(words, day, today) : t("calls.states.closed"))
          }
        />
      ))}
      {dates.length === 0 && <Txt>{t(item.annulled ? "calls.annulled" : "calls.unknownDeadline")}</Txt>}
      {item.deadlineText && (
        <View style={styles.quote}>
          <Txt kind="caption" ink="muted">
            {t("calls.ownSentence")}
          </Txt>
          <Txt selectable>{item.deadlineText}</Txt>
        </View>
      )}
      {dates.length > 0 && (
        <Txt kind="caption" ink="muted">
          {corrected ? `${t("calls.holidayNote")} ${t("calls.correctedNote")}` : t("calls.holidayNote")}
        </Txt>
      )}
      {isOpenCall(item, today) && <AddToCalendar item={item} today={today} />}
    </Block>
  );
}
