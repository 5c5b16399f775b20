import { phraseOf } from "@destinos/core";
import { missionTypeIn } from "../../domain/missions.ts";
import { namesUnit } from "./postText.ts";

const PART_OF_MISSION =
  /^(seccion|cancilleria|centro cultural|oficina (cultural|de informacion)|consejeria|antena)\b/;
const KIND_OF_MISSION =
  /^(embajadas|consulados( generales)?|oficinas consulares|misiones diplomaticas|representaciones permanentes)( de espana)?$/;

/** Follows an annex's headings, which apply to the posts below them until another unit starts. */
export class Headings {
  private lines: string[] = [];
  private fresh: string[] = [];

  add(...lines: string[]): void {
    this.fresh.push(...lines.map((line) => line.replace(/ ?\.$/, "")));
  }

  /** The unit of the post that comes next. */
  unit(): string | null {
    if (this.fresh.length > 0) {
      const kind = this.lines.find((line) => KIND_OF_MISSION.test(phraseOf(line)));
      if (kind && !this.fresh.some(namesUnit)) this.lines = [kind, ...this.fresh];
      else if (!this.fresh.every((line) => PART_OF_MISSION.test(phraseOf(line))) || this.lines.length === 0)
        this.lines = this.fresh;
      this.fresh = [];
    }
    const mission = this.lines.findLastIndex(missionTypeIn);
    const below = this.lines.slice(mission + 1);
    const leftIt = below.some((line) => namesUnit(line) && !PART_OF_MISSION.test(phraseOf(line)));
    const unit =
      mission < 0 || leftIt
        ? this.lines.at(-1)
        : this.lines
            .slice(mission)
            .filter((line, at) => at === 0 || !PART_OF_MISSION.test(phraseOf(line)))
            .join(" - ");
    return unit?.slice(0, 300) ?? null;
  }
}
