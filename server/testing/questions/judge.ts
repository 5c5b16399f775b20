// Asks a labelled question, and holds the answer against the rows that its label picks.
import {
  CITY_METRICS,
  type GazetteItem,
  type JobOffer,
  type Plan,
  type Posting,
  type Reply,
} from "@destinos/core";
import { replyTo } from "../../src/application/assistant/reply.ts";
import { citiesAt } from "../../src/application/cities.ts";
import { ingestGazette } from "../../src/application/ingestion/gazette.ts";
import { importStaffing } from "../../src/application/ingestion/staffing.ts";
import type { Question } from "../../src/domain/questions/question.ts";
import { readSourceFile, savedSources } from "../../src/infrastructure/sources/savedSources.ts";
import { scratch, TestServer } from "../harness.ts";
import { seeded } from "../inventedWorld.ts";
import { importSandboxFiles, writeSandboxSources } from "../sandboxData.ts";
import { TODAY, type Expected, type Labelled } from "./expected.ts";

/** A third of the questions, by a seeded shuffle, and the rest. */
export function setAside(questions: Labelled[]): { aside: Labelled[]; rest: Labelled[] } {
  const random = seeded(13);
  const rest = [...questions];
  const aside = Array.from({ length: questions.length / 3 }).flatMap(() =>
    rest.splice(random.below(rest.length), 1),
  );
  return { aside, rest };
}

export async function serverWithSandboxData(): Promise<TestServer> {
  const server = await TestServer.start();
  await server.guest.setClock(`${TODAY}T10:00:00Z`);
  const folder = scratch();
  await writeSandboxSources(folder, TODAY);
  await importStaffing(server.context, await readSourceFile(`${folder}/staffing.xlsx`));
  await ingestGazette(server.context, savedSources(folder).gazette);
  await server.shown(importSandboxFiles(server.context, folder));
  return server;
}

/** The last reply of a conversation. It goes round the daily quota. */
export async function converse(
  server: TestServer,
  questions: string | string[],
  plan: Plan,
): Promise<{ reply: Reply; understood: Question | null }> {
  const scene = {
    context: server.context,
    snapshot: server.running.catalogue.snapshot,
    plan,
    language: "es" as const,
  };
  const [first = "", ...later] = [questions].flat();
  let last = await replyTo(first, null, scene);
  for (const text of later) last = await replyTo(text, last.understood, scene);
  return last;
}

type Row = Posting | GazetteItem | JobOffer;

async function rowsOf(server: TestServer, subject: Expected["subject"]): Promise<Row[]> {
  const { postings, content } = server.running.catalogue.snapshot;
  if (subject === "jobs") return (await server.guest.get("/jobs?includeExpired=true")).items;
  if (subject === "gazette") return [...content.items.values()].map(({ item }) => item);
  return postings.filter(({ active }) => active);
}

/** A refusal of a question that has an answer is a miss. Any other rows, count or order are wrong. */
export async function judge(
  server: TestServer,
  [questions, expected]: Labelled,
): Promise<{ verdict: "right" | "miss" | "wrong"; reply: Reply }> {
  const { reply, understood } = await converse(server, questions, "go");
  const isRefusal = reply.text.includes("No he entendido");
  if (expected.subject === "refusal")
    return { verdict: reply.citations.length === 0 ? "right" : "wrong", reply };
  if (isRefusal) return { verdict: "miss", reply };

  const { tests, rank } = expected as { tests: ((row: Row) => boolean)[]; rank?: (row: Row) => number };
  const rows = (await rowsOf(server, expected.subject)).filter((row) => tests.every((test) => test(row)));
  const cities = expected.subject === "cities" && (await citiesAt(server.context, rows as Posting[]));
  const metric = understood?.metric ?? CITY_METRICS[0];
  const total = cities ? cities.filter((city) => city[metric] !== null).length : rows.length;
  const cited = reply.citations.map(({ id }) => rows.find((row) => row.id === id));
  const isRight =
    understood?.subject === expected.subject &&
    reply.total === total &&
    cited.every(Boolean) &&
    (!rank || !cited[0] || rank(cited[0]) === Math.min(...rows.map(rank)));
  return { verdict: isRight ? "right" : "wrong", reply };
}
