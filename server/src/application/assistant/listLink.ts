// The address of the list that shows an answer's rows. What a filter can say goes in it, and the rest is typed
// into its search box. The list is then run, and one that gives other rows is not linked.
import {
  MAX_QUERY_LENGTH,
  type Condition,
  type GazetteFilter,
  type PostingFilter,
  gazetteFilterSchema,
  postingFilterSchema,
} from "@destinos/core";
import { areaName } from "./describe.ts";

export type Filter = PostingFilter & GazetteFilter;
type List = "postings" | "gazette" | "jobs";

const PATHS: Record<List, string> = { postings: "/", gazette: "/gazette", jobs: "/jobs" };

/** The fields that say the same as a condition, if any do. */
function fieldsOf(condition: Condition): Filter | undefined {
  if (condition.anyOf.length !== 1) return undefined;
  if (condition.negated)
    return condition.type === "state" && condition.anyOf[0] === "diplomatsOnly"
      ? { diplomatsOnly: false }
      : undefined;
  switch (condition.type) {
    case "place": {
      const { city, countryId, region } = condition.anyOf[0] ?? {};
      return city ? undefined : region ? { region } : { country: countryId };
    }
    case "state":
      return { [condition.anyOf[0] ?? ""]: true };
    case "level":
      return { levelMin: condition.anyOf[0]?.min, levelMax: condition.anyOf[0]?.max };
    case "published":
      return { from: condition.anyOf[0]?.min, to: condition.anyOf[0]?.max };
    default:
      return { [condition.type]: condition.anyOf[0] };
  }
}

function hasFields(list: List, fields: Filter): boolean {
  if (list === "jobs") return false;
  const schema = list === "gazette" ? gazetteFilterSchema : postingFilterSchema;
  const asText = Object.entries(fields).map(([name, value]) => [
    name,
    value === undefined ? value : `${value}`,
  ]);
  return schema.strict().safeParse(Object.fromEntries(asText)).success;
}

/** With `exact`, names are quoted, so that the box does not take them for the start of longer ones. */
function typedFor(condition: Condition, exact: boolean): string {
  const typed = (names: string[]): string =>
    (condition.negated ? "sin " : "") + names.map((name) => (exact ? `"${name}"` : name)).join(" o ");
  if (condition.type === "place") return typed(condition.anyOf.map((area) => areaName(area, "es")));
  if (condition.type === "words") return typed(condition.anyOf.map((words) => words.join(" ")));
  if (condition.type === "group")
    return `${condition.negated ? "sin " : ""}grupo ${condition.anyOf.join(" o grupo ")}`;
  return condition.text;
}

function filterFor(list: List, conditions: Condition[], exact: boolean): Filter {
  const filter: Filter = {};
  const typed: string[] = [];
  for (const condition of conditions) {
    const fields = fieldsOf(condition);
    const isFree = fields && Object.keys(fields).every((name) => !(name in filter));
    if (isFree && hasFields(list, fields)) Object.assign(filter, fields);
    else typed.push(typedFor(condition, exact));
  }
  return { q: typed.join(" ") || undefined, ...filter };
}

export function appPath(path: string, fields: object): string {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  const query = given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join("&");
  return query ? `${path}?${query}` : path;
}

/** `listed` gives the ids that the list shows for a filter. */
export function listPath(
  list: List,
  conditions: Condition[],
  ids: string[],
  listed: (filter: Filter) => string[],
  sort?: Filter["sort"],
): string | undefined {
  const wanted = new Set(ids);
  const showsSameRows = (filter: Filter): boolean => {
    const shown = (filter.q?.length ?? 0) <= MAX_QUERY_LENGTH ? listed(filter) : [];
    return shown.length === wanted.size && shown.every((id) => wanted.has(id));
  };
  const filter = [false, true].map((exact) => filterFor(list, conditions, exact)).find(showsSameRows);
  return filter && appPath(PATHS[list], { ...filter, sort });
}
