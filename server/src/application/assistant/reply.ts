// From a question's text to its reply: what was understood, the count, the best rows and what must be said of them.
import {
  distinct,
  planAllows,
  Refusal,
  type AnswerLink,
  type Feature,
  type Query,
  type Reply,
} from "@destinos/core";
import { reasonOf } from "../../domain/errors.ts";
import { asksWhatIsPossible, type Question, type Subject } from "../../domain/questions/question.ts";
import { readWords, type Reading } from "../../domain/questions/reading.ts";
import { asksForJobs } from "../../domain/questions/subject.ts";
import { understand, type Understanding } from "../../domain/questions/understand.ts";
import { translate } from "../../i18n/index.ts";
import { searchOfOffers } from "../jobOffers.ts";
import { describeQuestion, quoted } from "./describe.ts";
import type { Scene } from "./finding.ts";
import { listingModel } from "./listingModel.ts";
import type { AnswerModel, Evidence } from "./ports.ts";
import { retrieve } from "./retrieve.ts";

const PAID_SUBJECTS: Partial<Record<Subject, Feature>> = { holders: "holders", cities: "city" };

/** Job offers have their own words, such as "chófer", so a question about them is read again with those. */
async function read(
  text: string,
  previous: Question | null,
  { context, snapshot }: Scene,
): Promise<[Reading, Understanding]> {
  const { today } = snapshot;
  const reading = readWords(text, snapshot.gazetteSearch.questionReader(), today);
  const understanding = understand(reading, previous, today);
  const continuesJobs =
    previous?.subject === "jobs" && "unknown" in understanding && understanding.isFollowUp;
  if (!asksForJobs(reading) && !continuesJobs) return [reading, understanding];
  const again = readWords(text, (await searchOfOffers(context, snapshot)).questionReader, today);
  return [again, understand(again, previous, today)];
}

/** Where nothing can be applied for today, the posts that would suit are the answer. It says that none is open. */
function withoutEmptyTerm(question: Question, { snapshot: { postingSearch, today } }: Scene): Question {
  const conditions = question.conditions.filter((one) => !asksWhatIsPossible(one));
  const canWiden =
    question.subject === "postings" &&
    conditions.length > 0 &&
    conditions.length < question.conditions.length;
  return canWiden && postingSearch.find(question.conditions, { today, limit: 1 }).total === 0
    ? { ...question, conditions }
    : question;
}

function figuresIn(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

/** The model only words the rows. If it writes a figure that they do not hold, they are listed instead. */
async function worded(
  request: Parameters<AnswerModel["answer"]>[0],
  { context }: Scene,
): ReturnType<AnswerModel["answer"]> {
  const answer = await context.model.answer(request).catch((error: unknown) => {
    context.log(`assistant: the model failed. ${reasonOf(error)}`);
    throw new Refusal("unavailable", "The assistant could not answer. The question was not counted.");
  });
  const given = new Set(figuresIn([request.lead, ...request.evidence.map(({ text }) => text)].join(" ")));
  return figuresIn(answer.text).every((figure) => given.has(figure)) ? answer : listingModel.answer(request);
}

function withoutRows(text: string, links: AnswerLink[] = []): Reply {
  return { text, citations: [], total: 0, links };
}

async function answer(
  text: string,
  question: Question,
  corrections: Query["corrections"],
  scene: Scene,
): Promise<Reply> {
  const { plan, language } = scene;
  const t = translate[language];
  const understood = [
    describeQuestion(question, language),
    ...corrections.map(({ typed, read }) => t("assistant.corrected", { typed, read })),
  ].join(" ");
  const needs = PAID_SUBJECTS[question.subject];
  if (needs && !planAllows(plan, needs)) {
    const offer = t(needs === "city" ? "assistant.citiesAreGo" : "assistant.holdersAreGo");
    return withoutRows(`${understood}\n\n${offer}`, [{ type: "go", path: null, needs }]);
  }

  const { total, count, evidence, notes, links } = await retrieve(question, scene);
  const nothing = withoutRows(`${t("assistant.noData")}.\n\n${understood} ${t("assistant.nothingFits")}`);
  if (evidence.length === 0) return nothing;
  const lead = `${understood}\n\n${count}`;
  const request = { question: text, language, lead, evidence };
  // An estimate's labels must stay beside its figure, so no model rewords it.
  const rows = await (question.subject === "pay" ? listingModel.answer(request) : worded(request, scene));
  const cited = distinct(rows.cited).flatMap((index): Evidence | [] => evidence[index] ?? []);
  // An answer that rests on no retrieved row is not one that the platform can stand behind.
  if (cited.length === 0) return withoutRows(t("assistant.noData"));
  return {
    text: [lead, rows.text, notes.join(" ")].filter(Boolean).join("\n\n"),
    citations: cited.map(({ type, id, label }) => ({ type, id, label })),
    total,
    links,
  };
}

/** `understood` is what the next question may follow up. */
export async function replyTo(
  text: string,
  previous: Question | null,
  scene: Scene,
): Promise<{ reply: Reply; understood: Question | null }> {
  const [{ corrections }, understanding] = await read(text, previous, scene);
  if ("question" in understanding) {
    const { question } = understanding;
    return {
      reply: await answer(text, withoutEmptyTerm(question, scene), corrections, scene),
      understood: question,
    };
  }
  const { unknown, isFollowUp } = understanding;
  const t = translate[scene.language];
  const reason =
    unknown.length > 0
      ? t("assistant.notUnderstood", {
          words: unknown
            .slice(0, 6)
            .map((word) => quoted(word, scene.language))
            .join(", "),
        })
      : t("assistant.noSubject");
  const reply = withoutRows(`${t("assistant.noData")}.\n\n${reason} ${t("assistant.whatICanAnswer")}`);
  return { reply, understood: isFollowUp ? previous : null };
}
