import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { basename, join } from "node:path";
import { text } from "node:stream/consumers";
import { STAFFING_START_PATHS } from "../src/sources/staffing/landingPage.ts";

export interface Received {
  method: string;
  url: string;
  headers: IncomingMessage["headers"];
  body: string;
}

/** A reply as [status, body]. Null leaves the request hanging, or to whoever took the response. */
export type Responder = (
  request: Received,
  response: ServerResponse,
) => Promise<[number, unknown] | null> | [number, unknown] | null;

export interface Loopback {
  url: string;
  received: Received[];
  close(): Promise<void>;
}

export async function serveOnLoopback(respond: Responder, port = 0): Promise<Loopback> {
  const received: Received[] = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      method: incoming.method ?? "",
      url: incoming.url ?? "",
      headers: incoming.headers,
      body: await text(incoming).catch(() => ""),
    };
    received.push(request);
    const reply = await respond(request, response);
    if (!reply) return;
    const [status, body] = reply;
    response
      .writeHead(status)
      .end(typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

const NO_ISSUE =
  "<response><status><code>404</code><text>La información solicitada no existe</text></status><data/></response>";
const LANDING = `<ul><li>Ministerio de Defensa <a href="/rpt/otro-PF.xlsx">Personal funcionario</a></li>
  <li>Ministerio de Asuntos Exteriores <a href="/rpt/laboral.xlsx">Personal laboral</a> <a href="https://transparencia.gob.es/rpt/staffing.xlsx">Personal funcionario</a></li></ul>`;

/** Answers as the gazette and the transparency portal do, from a sources folder. */
export function sourcesResponder(folder: string): Responder {
  const file = (...parts: string[]): [number, unknown] =>
    existsSync(join(folder, ...parts)) ? [200, readFileSync(join(folder, ...parts))] : [404, NO_ISSUE];
  return ({ url, headers }) => {
    const { pathname, searchParams } = new URL(url, "http://127.0.0.1");
    if (pathname === "/robots.txt") return [200, "User-agent: *\nDisallow: /diario_boe/xml.php?\n"];
    if (pathname.startsWith("/datosabiertos/api/boe/sumario/"))
      return headers.accept === "application/json"
        ? file("boe/sumario", `${basename(pathname)}.json`)
        : [400, ""];
    if (pathname === "/diario_boe/txt.php")
      return file("boe/documents", `${basename(searchParams.get("id") ?? "")}.html`);
    if (pathname.endsWith(".pdf")) return file("boe/documents", basename(pathname));
    if (pathname === STAFFING_START_PATHS[0]) return [200, LANDING];
    return pathname === "/rpt/staffing.xlsx" ? file("staffing.xlsx") : [404, ""];
  };
}
