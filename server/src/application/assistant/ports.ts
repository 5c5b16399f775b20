import type { Citation, Language } from "@destinos/core";

/** One retrieved row, as a sentence. */
export interface Evidence extends Citation {
  text: string;
}

export interface AnswerModel {
  /** `cited` indexes `evidence`. */
  answer(request: {
    question: string;
    language: Language;
    lead: string;
    evidence: Evidence[];
  }): Promise<{ text: string; cited: number[] }>;
}
