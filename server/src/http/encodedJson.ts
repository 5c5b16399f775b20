import { gzipSync } from "node:zlib";
import { remembered, type Page } from "@destinos/core";
import type { CatalogueSnapshot } from "../application/catalogue/snapshot.ts";
import { digestOf } from "../domain/ids.ts";

interface Encodings {
  day: string;
  rows: WeakMap<object, Buffer>;
  catalogue?: EncodedCatalogue;
}

const encodings = new WeakMap<CatalogueSnapshot, Encodings>();

/** A snapshot's rows change only at midnight, when what is open turns over. */
function encodingsOf(snapshot: CatalogueSnapshot): Encodings {
  if (encodings.get(snapshot)?.day !== snapshot.today) encodings.delete(snapshot);
  return remembered(encodings, snapshot, () => ({ day: snapshot.today, rows: new WeakMap() }));
}

const OPENING = Buffer.from('{"items":[');

/** Each row is encoded once, with the comma that precedes it in a list. */
export function encodePage(snapshot: CatalogueSnapshot, { items, total }: Page<object>): Buffer {
  const { rows } = encodingsOf(snapshot);
  const parts = items.map((item, index) => {
    const encoded = remembered(rows, item, () => Buffer.from(`,${JSON.stringify(item)}`));
    return index === 0 ? encoded.subarray(1) : encoded;
  });
  return Buffer.concat([OPENING, ...parts, Buffer.from(`],"total":${total}}`)]);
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
