export * from "./accountTables.ts";
export * from "./catalogueTables.ts";
export * from "./operationTables.ts";
export * from "./sourceTables.ts";
