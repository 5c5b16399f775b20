// Puts the platform's rows into sentences.
import {
  citySourceKey,
  distinct,
  estimateAt,
  FOREIGN_MINISTRY,
  formatDay,
  formatEuros,
  formatNumber,
  isOpenCall,
  ministryName,
  SAMPLE_MULTIPLIERS,
  toEuros,
  type City,
  type CityMetric,
  type GazetteItem,
  type Holder,
  type JobOffer,
  type LabelledEstimate,
  type Language,
  type LastCall,
  type Posting,
  type SalaryTable,
} from "@destinos/core";
import type { TFunction } from "i18next";
import { countryName } from "../../domain/places.ts";
import { translate } from "../../i18n/index.ts";

const MAX_PLACES = 3;
const MAX_MERITS = 300;
const MAX_FORMER_HOLDERS = 3;

function sentences(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}

function shortened(text: string): string {
  return text.length > MAX_MERITS ? text.slice(0, MAX_MERITS).replace(/\s*\S*$/, "…") : text;
}

export class Wording {
  readonly t: TFunction;

  constructor(
    private readonly language: Language,
    private readonly today: string,
  ) {
    this.t = translate[language];
  }

  private day(day: string): string {
    return formatDay(day, this.language);
  }

  private cents(amount: number): string {
    return formatEuros(toEuros(amount), this.language);
  }

  private post({ postName, missionName, city }: Posting): string {
    return `${postName} (${missionName.endsWith(city) ? missionName : `${missionName}, ${city}`})`;
  }

  /** Whether one can apply. */
  private standing({ openUntil, vacant, vacantAsOf, provision, diplomatsOnly }: Posting): string {
    const { t } = this;
    return sentences(
      openUntil && t("assistant.post.open", { day: this.day(openUntil) }),
      vacant && vacantAsOf && t("assistant.post.vacant", { day: this.day(vacantAsOf) }),
      provision === "decree" ? t("assistant.post.decree") : diplomatsOnly && t("assistant.post.diplomats"),
    );
  }

  posting(posting: Posting): string {
    const { t } = this;
    const { groups, level, specificAllowanceEur: euros, figuresDate } = posting;
    const unknown = t("assistant.notPublished");
    const figures = [
      t("assistant.group", { group: groups.join("/") || unknown }),
      t("assistant.level", { level: level ?? unknown }),
      euros === null
        ? t("assistant.noAllowance")
        : t("assistant.allowance", { amount: formatEuros(euros, this.language) }),
    ];
    const dated = t("assistant.post.figuresOf", { day: this.day(figuresDate) });
    return sentences(`${this.post(posting)}: ${figures.join(", ")} (${dated}).`, this.standing(posting));
  }

  requirements(posting: Posting, lastCall: LastCall | null): string {
    const { t } = this;
    const { corps, provision } = posting;
    return sentences(
      this.posting(posting),
      corps && t("assistant.post.corps", { corps }),
      provision &&
        provision !== "decree" &&
        t("assistant.post.method", { method: t(`assistant.values.${provision}`) }),
      lastCall?.merits &&
        t("assistant.post.merits", { reference: lastCall.gazetteRef, merits: shortened(lastCall.merits) }),
    );
  }

  pay(posting: Posting, table: SalaryTable | null, labelled: LabelledEstimate | null): string {
    const { t } = this;
    if (!table || !labelled) return sentences(this.posting(posting), t("assistant.pay.none"));
    const { estimate, input, beforeIndemnity, withoutAllowance, allowanceRaisedFrom } = labelled;
    const samples = (beforeIndemnity ? SAMPLE_MULTIPLIERS : []).flatMap((multiplier) => {
      const net = estimateAt(table, input, multiplier)?.net;
      return net
        ? `×${formatNumber(multiplier, this.language, multiplier % 1 ? 1 : 0)}: ${this.cents(net)}`
        : [];
    });
    const amounts = {
      net: this.cents(estimate.net),
      gross: this.cents(estimate.gross),
      module: this.cents(estimate.module ?? 0),
    };
    const grade = `${t("assistant.group", { group: input.group })}, ${t("assistant.level", { level: input.level })}`;
    const lines = [
      sentences(`${this.post(posting)}, ${grade}.`, this.standing(posting)),
      t(beforeIndemnity ? "assistant.pay.beforeIndemnity" : "assistant.pay.withIndemnity", amounts),
      sentences(
        t("assistant.pay.deductions", {
          irpf: this.cents(estimate.irpf),
          social: this.cents(estimate.social),
        }),
        estimate.yearly && t("assistant.pay.year", { net: this.cents(estimate.yearly.total.net) }),
        withoutAllowance && t("assistant.pay.withoutAllowance"),
        allowanceRaisedFrom !== null && t("assistant.pay.raised", { year: allowanceRaisedFrom }),
      ),
      samples.length > 0 && t("assistant.pay.samples", { samples: samples.join("; ") }),
    ];
    return lines.filter(Boolean).join("\n");
  }

  holders(posting: Posting, holders: Holder[]): string {
    const { t } = this;
    const current = holders.find(({ toDate }) => toDate === null);
    const former = holders.flatMap(({ displayName: name, toDate }) =>
      toDate ? t("assistant.holder.until", { name, day: this.day(toDate) }) : [],
    );
    return sentences(
      `${this.post(posting)}:`,
      current ? `${current.displayName}.` : t("assistant.holder.none"),
      current?.fromDate && t("assistant.holder.since", { day: this.day(current.fromDate) }),
      former.length > 0 &&
        t("assistant.holder.former", { names: former.slice(0, MAX_FORMER_HOLDERS).join(", ") }),
    );
  }

  /** The figure that was asked for comes first. With `alone`, it is the only one. */
  city({ name, figures }: City, asked: CityMetric, alone: boolean): string {
    const { t } = this;
    const shown = [
      ...figures.filter(({ metric }) => metric === asked),
      ...figures.filter(({ metric }) => !alone && metric !== asked),
    ];
    const parts = shown.map(({ metric, value, source, year, reach, station, excludesHousing }) => {
      const known = citySourceKey(source);
      const scope = [
        reach !== "city" && t(`assistant.city.${reach}`, { station }),
        excludesHousing && t("assistant.city.withoutHousing"),
        known ? t(`assistant.city.sources.${known}`) : source,
        year,
      ];
      return `${t(`assistant.metrics.${metric}`)} ${formatNumber(value, this.language, 1)} (${scope.filter(Boolean).join(", ")})`;
    });
    return `${name}: ${parts.join("; ")}.`;
  }

  private term(item: GazetteItem): string {
    const { t } = this;
    if (item.nature !== "call") return t(`assistant.natures.${item.nature}`);
    if (item.annulled) return t("assistant.call.annulled");
    if (!item.closesOn) return t("assistant.call.unknown");
    const state = !isOpenCall(item, this.today) ? "closed" : item.closingDates.length > 1 ? "next" : "open";
    return t(`assistant.call.${state}`, { day: this.day(item.closesOn) });
  }

  /** What became of a call that is no longer open. `sequels` are the items that refer to it. */
  private outcome(item: GazetteItem, sequels: GazetteItem[]): string | undefined {
    const { t } = this;
    if (item.nature !== "call" || item.annulled || isOpenCall(item, this.today)) return undefined;
    const results = sequels.flatMap(({ nature, gazetteRef: reference, publishedOn }) =>
      nature === "award" || nature === "unfilled"
        ? `${t(`assistant.natures.${nature}`)} (${t("assistant.item.source", { reference, day: this.day(publishedOn) })})`
        : [],
    );
    return results.length > 0
      ? t("assistant.item.results", { results: results.join("; ") })
      : t("assistant.item.noResult");
  }

  /** Leads with the places, those asked for first, and the closing date. A decree's title names the holder, so no title is used. */
  item(item: GazetteItem, askedPlaces: string[], sequels: GazetteItem[]): string {
    const { t, language } = this;
    const named =
      item.places.length > 0
        ? distinct([...askedPlaces, ...item.places])
        : item.countryIds.map((id) => countryName(id, language));
    const more =
      named.length > MAX_PLACES ? t("assistant.item.morePlaces", { count: named.length - MAX_PLACES }) : "";
    const places = named.slice(0, MAX_PLACES).join(", ") + more;
    const nowhere = t(
      item.postsAbroad === 0 ? "assistant.item.noPostAbroad" : "assistant.item.placesUnknown",
    );
    const details = [
      item.procedure && t(`assistant.values.${item.procedure}`),
      item.ministry !== FOREIGN_MINISTRY && ministryName(item.ministry, language),
      item.matchedPostingIds.length > 0 &&
        t("assistant.item.posts", { count: item.matchedPostingIds.length }),
    ].filter(Boolean);
    const source = t("assistant.item.source", {
      reference: item.gazetteRef,
      day: this.day(item.publishedOn),
    });
    return sentences(
      `${places || nowhere}: ${this.term(item)}.`,
      `${source}${details.length > 0 ? ` (${details.join(", ")})` : ""}.`,
      this.outcome(item, sequels),
      item.reading === "partial" && t("assistant.item.partial"),
    );
  }

  offer({ role, missionName, city, deadline }: JobOffer): string {
    const term = deadline
      ? this.t("assistant.call.open", { day: this.day(deadline) })
      : this.t("assistant.call.unknown");
    return `${city}: ${term}. ${role} (${missionName}).`;
  }
}
