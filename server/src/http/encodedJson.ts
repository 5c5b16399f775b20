import { gzipSync } from "node:zlib";
import { remembered, type Results } from "@destinos/core";
import type { CatalogueSnapshot } from "../application/catalogue/snapshot.ts";
import { digestOf } from "../domain/ids.ts";

interface Encodings {
  day: string;
  rows: Map<object, Buffer>;
  catalogue?: EncodedCatalogue;
}

const encodings = new WeakMap<CatalogueSnapshot, Encodings>();

/** A snapshot's rows change only at midnight, when what is open turns over. */
function encodingsOf(snapshot: CatalogueSnapshot): Encodings {
  if (encodings.get(snapshot)?.day !== snapshot.today) encodings.delete(snapshot);
  return remembered(encodings, snapshot, () => ({ day: snapshot.today, rows: new Map() }));
}

const OPENING = Buffer.from('{"items":[');
const COMMA = Buffer.from(",");

/** Turning rows into JSON costs more than finding them, so each row's is kept for the day. */
export function encodePage(snapshot: CatalogueSnapshot, { items, total, query }: Results<object>): Buffer {
  const { rows } = encodingsOf(snapshot);
  const parts: Buffer[] = [OPENING];
  for (const item of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(remembered(rows, item, () => Buffer.from(JSON.stringify(item))));
  }
  const howRead = query ? `,"query":${JSON.stringify(query)}` : "";
  parts.push(Buffer.from(`],"total":${total}${howRead}}`));
  return Buffer.concat(parts);
}

interface EncodedCatalogue {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

/** The tag comes from the content, so it is the same on every server and after a run that changed nothing. */
export function encodeCatalogue(snapshot: CatalogueSnapshot): EncodedCatalogue {
  const encode = (): EncodedCatalogue => {
    const content = snapshot.overview();
    const etag = `"${digestOf(JSON.stringify(content))}"`;
    const plain = Buffer.from(JSON.stringify({ etag, ...content }));
    return { etag, plain, gzipped: gzipSync(plain) };
  };
  return (encodingsOf(snapshot).catalogue ??= encode());
}
