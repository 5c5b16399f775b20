import type { GazetteKind, GazetteNature } from "@destinos/core";
import type { DocumentFacts, HolderMention } from "./gazetteFacts.ts";

/** What an item's title says. */
export interface TitleFacts {
  kind: GazetteKind;
  nature: GazetteNature;
  signedOn: string | null;
  /** When the document that this one corrects or annuls was signed. */
  citedOn: string | null;
  citedKind: GazetteKind | null;
  /** A decree's post, such as "Embajador de España en la República de Cuba". */
  office: string | null;
}

export interface ItemFacts extends TitleFacts {
  gazetteRef: string;
  publishedOn: string;
  document: DocumentFacts | null;
  mentions: HolderMention[];
}
