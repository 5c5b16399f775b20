import { getDocumentProxy } from "unpdf";

/** A run of text. `y` is its baseline, and grows down the page as the text is read, however the page is turned. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

const MAX_PAGES = 400;
const FURNITURE =
  /^(BOLETÍN OFICIAL DEL ESTADO$|Núm\. \d+$|Sec\. [IV]+|Pág\. \d+$|cve: ?BOE|Verificable en|https?:\/\/www\.boe\.es$|D\. ?L\.: M-|(Lunes|Martes|Miércoles|Jueves|Viernes|Sábado|Domingo) \d+ de \w+ de \d{4}$)/;

/** The runs of each page in reading order, without the gazette's running heads or text set in another direction. */
export async function pdfPages(bytes: Buffer): Promise<TextRun[][]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    if (pdf.numPages > MAX_PAGES) throw new Error(`the PDF has over ${MAX_PAGES} pages`);
    const pages: TextRun[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      const runs = items.flatMap((item) => {
        if (!("str" in item) || item.str.trim() === "" || FURNITURE.test(item.str.trim())) return [];
        const [a, b, , , x, y] = item.transform as [number, number, number, number, number, number];
        const turn = Math.round(Math.atan2(b, a) / (Math.PI / 2));
        const [cos, sin] = [Math.cos((turn * Math.PI) / 2), Math.sin((turn * Math.PI) / 2)];
        const left = x * cos + y * sin;
        return [
          {
            turn,
            text: item.str.trim().replaceAll("\0", ""),
            left,
            right: left + item.width,
            y: x * sin - y * cos,
            size: Math.hypot(a, b),
          },
        ];
      });
      const share = (turn: number): number => runs.filter((run) => run.turn === turn).length;
      const [main] = [0, 1, -1, 2, -2].sort((p, q) => share(q) - share(p));
      pages.push(linesOf(runs.filter((run) => run.turn === main)).flat());
    }
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}

/** Groups runs by baseline, top to bottom, joining those that touch. */
export function linesOf(runs: readonly TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [];
  for (const run of [...runs].sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line?.[0] && run.y - line[0].y < run.size * 0.4) line.push(run);
    else lines.push([run]);
  }
  return lines.map((line) =>
    line
      .sort((a, b) => a.left - b.left)
      .reduce<TextRun[]>((joined, run) => {
        const last = joined.at(-1);
        const gap = last ? run.left - last.right : Infinity;
        if (!last || gap > run.size * 0.35) return [...joined, { ...run }];
        Object.assign(last, {
          text: last.text + (gap > run.size * 0.1 ? " " : "") + run.text,
          right: run.right,
        });
        return joined;
      }, []),
  );
}

export function plainLines(runs: readonly TextRun[]): string[] {
  return linesOf(runs).map((line) => line.map((run) => run.text).join(" "));
}
