import { staffingRows, staffingWorkbook } from "../../../testing/inventedStaffing.ts";
import { realMissions } from "../../../testing/inventedWorld.ts";
import { LIMA, RABAT } from "../../../testing/somePosts.ts";
import { cityFigures } from "../../domain/cities.ts";
import { MissionDirectory } from "../../domain/missions.ts";
import { parseCitiesFile } from "../cities/citiesFile.ts";
import { parseJobsFile } from "../jobs/jobsFile.ts";
import { parseDirectoryFile } from "../missions/directoryFile.ts";
import { parseModulesFile } from "../modules/modulesFile.ts";
import { parsePayFile } from "../pay/payFile.ts";
import { parseStaffingFile as parseList } from "../staffing/staffingFile.ts";

const directory = new MissionDirectory(await realMissions());
const file = (text) => ({ name: "file.csv", bytes: Buffer.from(text) });
const parseStaffingFile = async (source) => (await parseList(source)).rows;
const staffing = staffingRows([RABAT, { ...LIMA, yearlyEur: 5600.14 }])
  .slice(2)
  .map((row) => row.join(","))
  .join("\n");
const pay =
  "concept,key,value\nyear,,2027\nbase,A1,1300.5\ntriennium,A1,50\nlevel,26,800\nirpf_rate,,15%\nsocial_rate,,0.065";
const cities = (source) => parseCitiesFile(source, directory);
const modules = (source) => parseModulesFile(source, directory, [{ id: "p1", postCode: "7000001" }]);

const SAMPLES = {
  staffing: [parseStaffingFile, staffing],
  missions: [
    parseDirectoryFile,
    "unit_code,published_name,mission_type,country,city\n1,MISION EN PERU,embassy,PE,Lima",
  ],
  pay: [parsePayFile, pay],
  modules: [modules, "posting,city,monthly_eur\n07000001,,2000.5\n,Beijing,3000"],
  multipliers: [modules, "country,m1,m2\nPE,1.85,1.2\nJapón,2.4,1"],
  cities: [cities, "city,year,source,col_index,quality_of_life\nLima,2026,INE,92.4,55.5"],
  jobs: [
    parseJobsFile,
    "mission,city,role,deadline,source_url\nEmbajada,Lima,Auxiliar,2027-01-31,https://example.org/a",
  ],
};
const SAVED_AS = {
  "semicolons and decimal commas": (text) => text.replaceAll(",", ";").replace(/(\d)\.(\d)/g, "$1,$2"),
  tabs: (text) => text.replaceAll(",", "\t"),
  "upper-case headers": (text) => text.replace(/^.*/, (header) => header.toUpperCase()),
  "title rows and a note": (text) => `Informe, enero\n\n${text}\n\nFuente: elaboración propia\n`,
  "empty rows": (text) => text.replaceAll("\n", "\n\n,,\n"),
  "a byte-order mark and CRLF": (text) => `\ufeff${text.replaceAll("\n", "\r\n")}`,
  "quotes and spaces": (text) => text.replace(/[^,\n]+/g, '" $& "'),
};

describe.each(Object.entries(SAMPLES))("%s", (_, [parse, clean]) => {
  test.each(Object.entries(SAVED_AS))("reads the same with %s", async (__, save) =>
    expect(await parse(file(save(clean)))).toEqual(await parse(file(clean))),
  );
  test("names a missing column", () => expect(parse(file("a,b\n1,2"))).rejects.toThrow(/has no column "/));
  test("refuses a file with only its header", () =>
    expect(parse(file(clean.split("\n")[0]))).rejects.toThrow("no rows"));
});

test.each([
  [parseStaffingFile, staffing.replace(",18,", ",dieciocho,"), 'Row 3, column "Nivel": "dieciocho"'],
  [parseStaffingFile, staffing.replace("14000", "14.000"), "could be thousands or decimals"],
  [parseStaffingFile, staffing.replace("5600.14", "5600,14"), "Row 3 has more values"],
  [parseStaffingFile, staffing.slice(0, -22), "Row 3 has fewer values"],
  [parseStaffingFile, staffing.replace("7000003", "7000001"), "earlier row with other values"],
  [parsePayFile, pay.replace("15%", "15"), "is not a rate"],
  [parsePayFile, pay.replace("triennium,A1,50\n", ""), "no row for triennium A1"],
  [modules, "city,country,monthly_eur\nLima,PE,", 'column "monthly_eur": is empty'],
  [modules, "city,monthly_eur\nNarnia,1", "not a city with a mission"],
  [modules, "country,m1,m2\nPE,1.85,", 'column "m2": is empty'],
  [modules, "country,m1,m2,multiplier\nPE,2,1.5,2.5", "is not M1 × M2, which is 3"],
  [modules, "country,multiplier\nPE,250", "up to 10"],
  [modules, "city,country,multiplier\nLima,PE,2", "for a whole country"],
  [parsePayFile, `${pay}\nraise,2021,0.9`, "write a percentage with its sign"],
  [parsePayFile, `${pay}\nmuface,A1,51.68`, "no row for pasivos A1"],
  [parseJobsFile, SAMPLES.jobs[1].replace("2027-01-31", "02/03/2027"), "day or the month first"],
  [parseJobsFile, SAMPLES.jobs[1].replace("https://", "javascript:"), "not an http"],
])("a bad file names its cause %#", (parse, text, cause) => expect(parse(file(text))).rejects.toThrow(cause));

test.each(["50239;1109;040", "50239.0;1109.0;40.0", "50.239,00;1.109,00;40,00"])(
  "codes saved as %s",
  async (codes) => {
    const header =
      "Minis.;C.Dir;País U.;Unidad;Denominación Unidad;Puesto;Denominación Larga;Nivel;C.Específ.;Gr/Sb";
    expect(await parseStaffingFile(file(`${header}\n${codes};1;VIENA;2;CANCILLER;24;100;A1`))).toMatchObject([
      { missionType: "consulate", countryId: "AT" },
    ]);
  },
);

test("a module is withdrawn only by saying so", async () => {
  expect((await modules(file("city,monthly_eur\nLima,Unknown"))).amounts).toEqual([
    { target: "PE:lima", monthlyCents: null },
  ]);
});

test("text that is not UTF-8 is refused, not garbled", () => {
  return expect(
    parseStaffingFile({ name: "rpt.csv", bytes: Buffer.from(staffing, "latin1") }),
  ).rejects.toThrow("not UTF-8");
});

test("a workbook reads as its CSV does, without the posts at home", async () => {
  const others =
    "\n99999,1,S.G. DE PERU,724,1,AGREGADO,28,100,A1\n50239,2,S.G. DE PERSONAL,724,2,JEFE,22,100,A2";
  const rows = await parseStaffingFile({
    name: "rpt.xlsx",
    bytes: await staffingWorkbook([RABAT, { ...LIMA, yearlyEur: 5600.14 }]),
  });
  expect(await parseStaffingFile(file(staffing + others))).toEqual(rows);
  expect(rows[1]).toMatchObject({
    postName: "Jefe/Jefa de Negociado de Visados",
    groups: ["C1", "C2"],
    yearlyAllowanceCents: 560_014,
    countryId: "PE",
  });
});

test("city figures are rebased to Madrid within one year, and old or missing ones are left out", async () => {
  const coefficients =
    "freq,geo\\TIME_PERIOD\t2022 \t2025 \t2026 \nA,ES_CAP\t90 \t: \t92.5 \nA,PE_CAP\t80 \t: \t85.5 p\nA,IR_CAP\t: \t125 \t: \nA,IQ_CAP\t: \t: \t0 \nA,CU_CAP\t70 \t: \t: \nA,NL_CAP\t: \t: \t110 \n";
  const rents =
    "freq,building,currency,geo\\TIME_PERIOD\t2025 \nA,FLAT2,EUR,ES_CAP\t1000 \nA,FLAT2,EUR,CH_DEL\t2500 \nA,FLAT2,NAC,CH_DEL\t2300 \n";
  const values = [...(await cities(file(coefficients))).values, ...(await cities(file(rents))).values];
  expect(cityFigures("PE:lima", values, 2027)).toEqual([
    {
      metric: "colIndex",
      value: 92.4,
      year: 2026,
      source: "Eurostat, correction coefficients",
      excludesHousing: true,
      reach: "city",
      station: null,
    },
  ]);
  expect(cityFigures("CH:ginebra", values, 2027)).toMatchObject([{ metric: "housingIndex", value: 250 }]);
  expect(
    ["IR:teheran", "IQ:bagdad", "CU:la habana", "NL:la haya"].flatMap((key) =>
      cityFigures(key, values, 2027),
    ),
  ).toEqual([]);
});

test("a plain table with a row for Madrid is rebased, apart from its scores", async () => {
  const { values } = await cities(
    file("city,year,source,col_index,quality_of_life\nMadrid,2026,X,80,70\nNew York,2026,X,100,60"),
  );
  expect(cityFigures("US:nueva york", values, 2027).map(({ value }) => value)).toEqual([125, 60]);
});
