import { compareText, groupBy, onlyOne } from "@destinos/core";
import { isDeepStrictEqual } from "node:util";
import type { AnnexRow, FigureChange, HolderMention } from "../gazetteFacts.ts";
import type { ItemFacts } from "../itemFacts.ts";
import { isSamePerson } from "../names.ts";

export interface Amended {
  /** Oldest first, with corrections and annulments applied to the items they cite. */
  items: ItemFacts[];
  /** For each correction or annulment, the rows of earlier items that it changed. */
  touched: Map<string, AnnexRow[]>;
  problems: Problem[];
}

/** Something that a person has to look at. */
export interface Problem {
  gazetteRef: string;
  text: string;
}

const rowsOf = (item: ItemFacts): AnnexRow[] => item.document?.rows ?? [];

function editableCopy({ document, mentions, ...item }: ItemFacts): ItemFacts {
  return {
    ...item,
    document: document && { ...document, rows: document.rows.map((row) => ({ ...row })) },
    mentions: mentions.map((mention) => ({ ...mention })),
  };
}

function changeFigure(change: FigureChange, cited: ItemFacts[]): AnnexRow[] | null {
  const row = onlyOne(
    cited
      .flatMap(rowsOf)
      .filter(
        (candidate) =>
          isDeepStrictEqual(candidate[change.field], change.was) &&
          (change.postCode === null || candidate.postCode === change.postCode) &&
          (change.order === null || candidate.order === change.order),
      ),
  );
  return row ? [Object.assign(row, { [change.field]: change.now })] : null;
}

function changeName(mention: HolderMention, correction: ItemFacts, cited: ItemFacts[]): AnnexRow[] | null {
  const postCode = rowsOf(correction)[mention.rowIndex ?? -1]?.postCode;
  const awards = cited.flatMap((item) =>
    item.mentions.map((award) => ({ award, row: rowsOf(item)[award.rowIndex ?? -1] })),
  );
  const target = onlyOne(
    awards.filter(({ award, row }) =>
      mention.rowIndex === null
        ? mention.replaces !== null && isSamePerson(award.name, mention.replaces)
        : postCode && row?.postCode === postCode,
    ),
  );
  if (!target) return null;
  target.award.name = mention.name;
  return target.row ? [target.row] : [];
}

function annul(annulment: ItemFacts, cited: ItemFacts[]): AnnexRow[] | null {
  const codes = [
    ...(annulment.document?.mentionedCodes ?? []),
    ...rowsOf(annulment).flatMap((row) => row.postCode ?? []),
  ];
  const whole = codes.length === 0 && !annulment.document?.partial ? onlyOne(cited) : undefined;
  const annulled = whole
    ? rowsOf(whole)
    : cited.flatMap(rowsOf).filter((row) => row.postCode && codes.includes(row.postCode));
  for (const item of cited) {
    item.mentions = item.mentions.filter(
      ({ rowIndex }) => item !== whole && !annulled.includes(rowsOf(item)[rowIndex ?? -1] as AnnexRow),
    );
  }
  return whole || annulled.length > 0 ? annulled : null;
}

/** Applies each correction and annulment where it identifies its target, and reports the others. */
export function amend(stored: readonly ItemFacts[]): Amended {
  const items = stored
    .map(editableCopy)
    .sort(
      (a, b) =>
        compareText(a.publishedOn, b.publishedOn) ||
        a.gazetteRef.length - b.gazetteRef.length ||
        compareText(a.gazetteRef, b.gazetteRef),
    );
  const amends = (item: ItemFacts): boolean => item.nature === "correction" || item.nature === "annulment";
  const bySignature = groupBy(
    items.filter((item) => !amends(item) && item.nature !== "unfilled"),
    (item) => item.signedOn,
  );
  const touched = new Map<string, AnnexRow[]>();
  const problems: Problem[] = [];

  for (const item of items.filter(amends)) {
    const cited = (item.citedOn ? (bySignature.get(item.citedOn) ?? []) : []).filter(
      (other) =>
        other.kind === (item.citedKind ?? item.kind) && Boolean(other.office) === Boolean(item.office),
    );
    const outcomes =
      item.nature === "annulment"
        ? [annul(item, cited)]
        : [
            ...(item.document?.changes ?? []).map((change) => changeFigure(change, cited)),
            ...item.mentions.map((mention) => changeName(mention, item, cited)),
          ];
    touched.set(
      item.gazetteRef,
      outcomes.flatMap((rows) => rows ?? []),
    );
    if (outcomes.includes(null) || (item.document && outcomes.length + rowsOf(item).length === 0)) {
      problems.push({
        gazetteRef: item.gazetteRef,
        text: `this ${item.nature} does not identify what it changes`,
      });
    }
  }
  return { items, touched, problems };
}
