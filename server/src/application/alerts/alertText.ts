import { closesOn, compareText, formatDay, type AlertKindName, type Language } from "@destinos/core";
import { translate } from "../../i18n/index.ts";
import type { Item, Post } from "./threads.ts";

/** What one alert says. */
export interface News {
  kind: AlertKindName;
  item: Item;
  /** The call that the item is, corrects or decides. */
  call: Item;
  posts: Post[];
  today: string;
  language: Language;
}

/** A wide saved search can find hundreds of posts in one call. */
const POSTS_IN_A_MAIL = 50;

const lines = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join("\n");

function titleOf({ kind, item, language }: News): string {
  const { nature } = item;
  const isAmendment = kind !== "reminder" && (nature === "correction" || nature === "annulment");
  return translate[language](`alertTitle_${isAmendment ? nature : kind}`);
}

function inOrder(posts: Post[]): Post[] {
  return posts.toSorted((a, b) => compareText(a.city, b.city) || compareText(a.postName, b.postName));
}

function nameOf({ postName, missionName, city }: Post): string {
  return `${postName}, ${missionName}${missionName.endsWith(city) ? "" : ` (${city})`}`;
}

/** The first post, and how many follow. */
function shortList({ posts, language }: News): string {
  const [first = "", ...rest] = inOrder(posts).map(nameOf);
  return rest.length > 0 ? `${first} ${translate[language]("alertMore", { count: rest.length })}` : first;
}

/** The code tells twin posts apart, and is what an application asks for. */
function longList({ posts, language }: News): string {
  const t = translate[language];
  const listed = inOrder(posts)
    .slice(0, POSTS_IN_A_MAIL)
    .map((post) => `- ${nameOf(post)}${post.postCode ? `, ${t("alertCode", { code: post.postCode })}` : ""}`);
  const count = posts.length - listed.length;
  return lines(...listed, count > 0 && t("alertMore", { count }));
}

/** Null where there is no date to give, as for a call that was annulled. */
function deadlineOf({ kind, call, today, language }: News): string | null {
  const t = translate[language];
  const day = closesOn(call, today);
  if (call.annulled) return null;
  if (!day) return kind === "result" ? null : t("alertDeadlineUnknown");
  const date = formatDay(day, language);
  if (day < today) return t("alertClosed", { date });
  return t(call.closingDates.length === 1 ? "alertCloses" : "alertClosesNext", { date });
}

/** For a phone's notification, and the list of past alerts. */
export function shortText(news: News): { title: string; body: string } {
  return { title: titleOf(news), body: lines(shortList(news), deadlineOf(news)) };
}

/** `text` takes the reader's own unsubscribe link, because the rest is shared by everyone with the same posts. */
export function mailText(
  news: News,
  publicUrl: string,
): { subject: string; text(unsubscribeUrl: string): string } {
  const { kind, item, call, language } = news;
  const t = translate[language];
  const dates = call.closingDates.map(
    ({ day, label }) => `- ${formatDay(day, language)}${label ? `: ${label}` : ""}`,
  );
  const isToApply = kind !== "result" && dates.length > 0;
  const paragraphs = [
    t(`alertLead_${kind}`, { reference: item.gazetteRef, date: formatDay(item.publishedOn, language) }),
    longList(news),
    lines(
      deadlineOf(news),
      ...(isToApply && dates.length > 1 ? dates : []),
      isToApply && t("alertCheckDeadline"),
    ),
    `${t("alertOpen")}: ${publicUrl}/gazette/${item.id}`,
    t("alertSource"),
    t("alertStop"),
  ];
  const shared = paragraphs.filter(Boolean).join("\n\n");
  return {
    subject: `${titleOf(news)}: ${shortList(news)}`,
    text: (unsubscribeUrl) => `${shared} ${unsubscribeUrl}`,
  };
}
