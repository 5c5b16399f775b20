// Invented figures, in the layouts of Eurostat's downloads and of the Official Journal.
import { realMissions } from "../../../testing/inventedWorld.ts";
import { cityFigures } from "../../domain/cities.ts";
import { MissionDirectory } from "../../domain/missions.ts";
import { parseCitiesFile } from "../cities/citiesFile.ts";

const directory = new MissionDirectory(await realMissions());
const read = (text, name = "file.csv") => parseCitiesFile({ name, bytes: Buffer.from(text) }, directory);
const figures = async (key, text) => cityFigures(key, (await read(text)).values, 2027);

const HALF_YEARS = [
  "freq,unit,coicop,geo\\TIME_PERIOD\t2025-S2 \t2026-S1 \t2026-S2 ",
  "S,INX,TOTAL,ES_CAP\t90 \t80 \t100 ",
  "S,INX,TOTAL,FR_CAP\t99 \t100 p\t: ",
  "S,INX,CP01,FR_CAP\t1 \t2 \t3 ",
].join("\n");
const SDMX = [
  "DATAFLOW,LAST UPDATE,freq,unit,coicop,geo,TIME_PERIOD,OBS_VALUE,OBS_FLAG,CONF_STATUS",
  ...["ES_CAP,2026-S1,80,,", "ES_CAP,2026-S2,100,,", "FR_CAP,2026-S1,100,p,", "FR_CAP,2026-S2,,,"].map(
    (row) => `ESTAT:PRC_COLC_TOT(1.0),01/11/26 11:00:00,S,INX,TOTAL,${row}`,
  ),
].join("\n");
const LABELLED = [
  "STRUCTURE,STRUCTURE_ID,freq: Frequency,coicop: Purpose,geo: Geopolitical entity,TIME_PERIOD: Time,OBS_VALUE",
  ...["ES_CAP: Madrid,2026-S1,80", "FR_CAP: Paris,2026-S1,100"].map(
    (row) => `dataflow,ESTAT:PRC_COLC_TOT(1.0),S: Half-yearly,TOTAL: Total,${row}`,
  ),
].join("\n");

test.each(Object.entries({ HALF_YEARS, SDMX, LABELLED }))(
  "%s: a city's newest half-year is rebased on Madrid's for the same one",
  async (_, text) =>
    expect(await figures("FR:paris", text)).toMatchObject([{ metric: "colIndex", value: 125, year: 2026 }]),
);

test.each([
  [SDMX.replace("2026-S1,80,,", "2026-S1,80,5,,"), "Row 2 does not have the header's columns"],
  [SDMX.replace("2026-S1,80", "2026-Q1,80"), "is not a year or a half-year"],
  ["Place of employment,Weighting\nPeru,85.5", "does not say its year"],
  ["city,year,source,col_index\nNarnia,2026,X,80", "no figure for a place that can be identified"],
])("a bad file names its cause %#", (text, cause) => expect(read(text)).rejects.toThrow(cause));

const JOURNAL = [
  [
    "Place of employment",
    "Economic parity July 2026",
    "Exchange rate July 2026 (*1)",
    "Weighting July 2026 (*2)",
  ],
  ["Afghanistan (*3)", "", "", ""],
  ["Peru", "3,512", "4,10760", "85,5"],
  ["United States (New York)", "1,2", "1,10000", "109,1"],
  ["Vietnam", "19 500", "27 000,0", "72,2"],
  ["Atlantis", "1", "1", "100,0"],
];

test.each([
  ["a table", JOURNAL.map((row) => row.join(";")).join("\n"), "journal.csv"],
  [
    "a saved page",
    `<table><tr><td>C 501/7</td></tr></table><table>${JOURNAL.map((row) => `<tr><td><p>${row.join("</p></td><td><p>")}</p></td></tr>`).join("")}</table>`,
    "journal.html",
  ],
])("the Official Journal as %s", async (_, text, name) => {
  const { values, skipped } = await read(text, name);
  expect([values.map(({ cityKey, value, year }) => [cityKey, value, year]), skipped]).toEqual([
    [
      ["PE:lima", 85.5, 2026],
      ["US:nueva york", 109.1, 2026],
      ["VN:hanoi", 72.2, 2026],
    ],
    ["Atlantis"],
  ]);
});

test("a country's food prices show at any age, and are never taken for a cost of living", async () => {
  const food = "country,year,source,groceries_index\nES,2011,X,80\nPE,2011,X,60";
  expect(await figures("PE:lima", food)).toMatchObject([
    { metric: "groceriesIndex", value: 75, reach: "country" },
  ]);
});
