export * from "./gazetteSearch.ts";
export * from "./postingSearch.ts";
export * from "./spellings.ts";
export * from "./textIndex.ts";
export * from "./query.ts";
export * from "./regions.ts";
