import { gzipSync } from "node:zlib";
import { remembered, type Page } from "@destinos/core";
import type { CatalogueSnapshot } from "../application/catalogue/snapshot.ts";
import { digestOf } from "../domain/ids.ts";

const rows = new WeakMap<object, Buffer>();
const OPENING = Buffer.from('{"items":[');

/** A snapshot's rows never change, so each is encoded once, with the comma that precedes it in a list. */
export function encodePage({ items, total }: Page<object>): Buffer {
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

const catalogues = new WeakMap<CatalogueSnapshot, EncodedCatalogue>();

/** The tag comes from the content, so it is the same on every server and after a run that changed nothing. */
export function encodeCatalogue(snapshot: CatalogueSnapshot): EncodedCatalogue {
  return remembered(catalogues, snapshot, () => {
    const content = { postings: snapshot.postings, salaryTable: snapshot.salaryTable };
    const etag = `"${digestOf(JSON.stringify(content))}"`;
    const plain = Buffer.from(JSON.stringify({ etag, ...content }));
    return { etag, plain, gzipped: gzipSync(plain) };
  });
}
