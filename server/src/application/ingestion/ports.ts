import type { SourceFile } from "../../sources/table/sheet.ts";

export interface GazetteSource {
  /** The days that a saved folder holds. Absent for the live gazette. */
  savedDays?: () => Promise<string[]>;
  /** Each is null where the source has no such thing. */
  summary(day: string): Promise<string | null>;
  page(gazetteRef: string): Promise<string | null>;
  pdf(gazetteRef: string, path: string | null): Promise<Buffer | null>;
}

export interface Sources {
  gazette: GazetteSource;
  staffing(): Promise<SourceFile | null>;
  /** Absent when working from a folder. */
  missionPage?: (url: string) => Promise<Buffer | null>;
}
