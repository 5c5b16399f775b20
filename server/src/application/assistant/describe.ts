// Says what was understood. Every condition is named, so that a misreading shows.
import {
  distinct,
  formatDay,
  formatEuros,
  ministryName,
  regionName,
  type Area,
  type Condition,
  type Language,
  type Range,
} from "@destinos/core";
import { countryName } from "../../domain/places.ts";
import type { Question } from "../../domain/questions/question.ts";
import { translate } from "../../i18n/index.ts";

export function quoted(text: string, language: Language): string {
  return language === "es" ? `«${text}»` : `“${text}”`;
}

export function areaName({ city, countryId = "", region }: Area, language: Language): string {
  return city ?? (region ? regionName(region, language) : countryName(countryId, language));
}

function alternativesOf(condition: Condition, language: Language): string[] {
  const t = translate[language];
  const span = <T>({ min, max }: Range<T>, write: (value: T) => string): string => {
    const ends = { min: min === undefined ? "" : write(min), max: max === undefined ? "" : write(max) };
    if (ends.min === ends.max) return ends.min;
    return t(`assistant.range.${!ends.max ? "from" : !ends.min ? "upTo" : "between"}`, ends);
  };
  switch (condition.type) {
    case "place":
      return condition.anyOf.map((area) => areaName(area, language));
    case "words":
      // The typed text also holds whatever stood between the words.
      return condition.anyOf.length === 1 &&
        !condition.negated &&
        condition.text.split(" ").length <= 2 * (condition.anyOf[0]?.length ?? 0)
        ? [quoted(condition.text, language)]
        : condition.anyOf.map((words) => quoted(words.join(" "), language));
    case "ministry":
      return condition.anyOf.map((id) => t("assistant.ministry", { name: ministryName(id, language) }));
    case "group":
      return distinct(condition.anyOf).map((group) => t("assistant.group", { group }));
    case "level":
      return condition.anyOf.map((range) => t("assistant.level", { level: span(range, String) }));
    case "allowance":
      return condition.anyOf.map((range) =>
        t("assistant.allowance", { amount: span(range, (euros) => formatEuros(euros, language)) }),
      );
    case "published":
    case "closes":
      return condition.anyOf.map((range) =>
        t(`assistant.${condition.type}`, { days: span(range, (day) => formatDay(day, language)) }),
      );
    case "reference":
    case "postName":
      return condition.anyOf;
    default:
      return condition.anyOf.map((value) => t(`assistant.values.${value}`));
  }
}

export function describeQuestion(
  { subject, conditions, order, metric }: Question,
  language: Language,
): string {
  const t = translate[language];
  const parts = conditions.map((condition) => {
    const text = distinct(alternativesOf(condition, language)).join(t("assistant.or"));
    return condition.negated ? t("assistant.except", { text }) : text;
  });
  const what =
    subject === "cities"
      ? t(`assistant.metrics.${metric ?? "colIndex"}`)
      : t(`assistant.subjects.${subject}`);
  const ordered = order ? [t(`assistant.orders.${order.by}.${order.highestFirst ? "down" : "up"}`)] : [];
  return t("assistant.understood", { parts: distinct([what, ...parts, ...ordered]).join(" · ") });
}
