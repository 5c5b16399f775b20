import type { GazetteKind, GazetteNature, Procedure, ReadingState } from "@destinos/core";
import type { DocumentFacts, HolderMention } from "./gazetteFacts.ts";

export const CONCURSO_TYPES = ["general", "especifico"] as const;
export type ConcursoType = (typeof CONCURSO_TYPES)[number];

/** What an item's title says. */
export interface TitleFacts {
  kind: GazetteKind;
  nature: GazetteNature;
  signedOn: string | null;
  /** When the document that this one corrects or annuls was signed. */
  citedOn: string | null;
  citedKind: GazetteKind | null;
  /** When the call that this item decides, corrects or annuls was signed. Null for a call itself. */
  callSignedOn: string | null;
  /** How the posts are filled. An item about an earlier call has that call's procedure. */
  procedure: Procedure | null;
  concursoType: ConcursoType | null;
  /** A decree's post, such as "Embajador de España en la República de Cuba". */
  office: string | null;
}

export interface ItemFacts extends TitleFacts {
  gazetteRef: string;
  publishedOn: string;
  /** The publishing department's name, as the summary gives it. */
  department: string;
  reading: ReadingState;
  document: DocumentFacts | null;
  mentions: HolderMention[];
}
