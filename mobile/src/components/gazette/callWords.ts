// How calls and their states are worded, on cards, details and timelines alike.
import {
  callState,
  closesOn,
  daysFromTo,
  FOREIGN_MINISTRY,
  matchedSpans,
  ministryName,
  type GazetteItem,
  type GazetteNature,
  type Query,
} from "@destinos/core";
import type { Words } from "@/hooks/useWords";
import type { Tone } from "../base/Badge";

export interface Status {
  label: string;
  tone: Tone;
}

const NAMED_PLACES = 3;
const LAST_DAYS = 3;
const NATURE_TONES: Partial<Record<GazetteNature, Tone>> = {
  correction: "warning",
  unfilled: "warning",
  annulment: "danger",
};

export function daysLeftText({ t }: Words, closingDay: string, today: string): string {
  const count = daysFromTo(today, closingDay);
  return count === 0 ? t("calls.lastDay") : t("calls.daysLeft", { count });
}

export function openStatus(words: Words, closingDay: string, today: string): Status {
  return {
    label: `${words.t("calls.states.open")} · ${daysLeftText(words, closingDay, today)}`,
    tone: daysFromTo(today, closingDay) <= LAST_DAYS ? "warning" : "success",
  };
}

/** A call's state. Any other item, and a call with no known deadline, says what sort of item it is. */
export function itemStatus(words: Words, item: GazetteItem, today: string): Status {
  const state = callState(item, today);
  if (!state)
    return { label: words.t(`gazette.natures.${item.nature}`), tone: NATURE_TONES[item.nature] ?? "info" };
  if (state === "open") return openStatus(words, closesOn(item, today) ?? today, today);
  return { label: words.t(`calls.states.${state}`), tone: state === "annulled" ? "danger" : "info" };
}

/** Null for an item with no deadline in force. */
export function closingText({ t, day }: Words, item: GazetteItem, today: string): string | null {
  const closingDay = item.annulled ? null : closesOn(item, today);
  return closingDay && t(closingDay >= today ? "calls.closes" : "calls.closed", { date: day(closingDay) });
}

/** Null where the whole text was read. */
export function readingGap(item: GazetteItem): "partial" | "unread" | "blocked" | null {
  if (item.reading) return item.reading === "whole" ? null : item.reading;
  return item.textRead ? null : "unread";
}

/** The foreign ministry goes without saying. */
export function otherMinistry({ language }: Words, { ministry }: { ministry: string }): string | null {
  return ministry === FOREIGN_MINISTRY ? null : ministryName(ministry, language);
}

/** The first few places, with those that a search matched ahead of the rest. */
function placesText(places: string[], query?: Query): string {
  const matched = places.filter((place) => matchedSpans(place, query).length > 0);
  const named = [...new Set([...matched, ...places])].slice(0, NAMED_PLACES).join(", ");
  return places.length > NAMED_PLACES ? `${named} +${places.length - NAMED_PLACES}` : named;
}

/** What an item is about, such as "Libre designación · 3 puestos · Lima, Rabat". */
export function subjectOf({ t, day }: Words, item: GazetteItem, query?: Query): string {
  const { procedure, postsAbroad: count } = item;
  if (procedure === "decree" && item.summary) return item.summary.replace(/\.$/, "");
  const isWhole = !readingGap(item);
  const posts = count
    ? t(isWhole ? "gazette.posts" : "gazette.postsAtLeast", { count })
    : count === 0 && isWhole && t("gazette.noPostAbroad");
  const sort = t(procedure ? `provisions.${procedure}` : `gazette.natures.${item.nature}`);
  const about = [posts, placesText(item.places, query)].filter(Boolean);
  // Until its text is read, only its date tells one call from the next.
  return [sort, ...(about.length > 0 ? about : [day(item.publishedOn)])].join(" · ");
}
