import { phraseOf } from "@destinos/core";
import { missionTypeIn } from "../../../domain/missions.ts";
import { countryIn } from "../../../domain/places.ts";
import { cached } from "./cached.ts";
import { namesUnit } from "./phrases.ts";

const SECTION =
  /^(seccion|cancilleria|centro cultural|oficina (cultural|de informacion)|consejeria|antena)\b/;
const KIND_OF_OFFICE =
  /^(embajadas|consulados|oficinas|consejerias|agregadurias|misiones|representaciones|centros)\b(?!.* en (?!el (exterior|extranjero)))/;
const MAX_HEADINGS = 8;

/** "Sección Consular" is part of the mission above it. "Consejería de Trabajo en Francia" stands by itself. */
const isPartOfMission = cached(
  (line) => SECTION.test(phraseOf(line)) && !/ en /i.test(line) && !countryIn(line),
);
const isMission = cached((line) => missionTypeIn(line) !== null);

/** Follows an annex's headings, which apply to the posts below them until another unit starts. */
export class Headings {
  private lines: string[] = [];
  private fresh: string[] = [];

  add(lines: readonly string[]): void {
    for (const line of lines) this.fresh.push(line.slice(0, 300).replace(/ ?[.:]$/, ""));
  }

  /** The headings of the post that comes next, and the unit among them. */
  next(): { headings: string[]; unit: string | null } {
    if (this.fresh.length > 0) this.lines = [...this.stillInForce(), ...this.fresh].slice(-MAX_HEADINGS);
    this.fresh = [];
    const mission = this.lines.findLastIndex(isMission);
    const below = this.lines.slice(mission + 1).filter((line) => !isPartOfMission(line));
    const inMission = mission >= 0 && !below.some(namesUnit);
    const unit = inMission ? [this.lines[mission], ...below].join(" - ") : this.lines.at(-1);
    return { headings: this.lines, unit: unit?.slice(0, 300) ?? null };
  }

  private stillInForce(): string[] {
    if (this.fresh.every(isPartOfMission))
      return this.lines.slice(0, this.lines.findLastIndex((line) => !isPartOfMission(line)) + 1);
    if (this.fresh.some(namesUnit)) return [];
    // Under "Embajadas", each bare place name replaces only the one before it.
    const kind = this.lines.findLastIndex((line) => KIND_OF_OFFICE.test(phraseOf(line)));
    return this.lines.slice(0, kind + 1);
  }
}
