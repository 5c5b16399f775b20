import type { SourceFile } from "../../sources/table/sheet.ts";

/** Each method gives null where the source has no such thing, and may throw `SourceDown` or `SourceBlocked`. */
export interface GazetteSource {
  /** The days that a saved folder holds. Absent for the live gazette. */
  savedDays?: () => Promise<string[]>;
  summary(day: string): Promise<string | null>;
  page(gazetteRef: string): Promise<string | null>;
  pdf(gazetteRef: string, path: string | null): Promise<Buffer | null>;
}

/** What a web server says about a file, so that it can later be asked whether the file has changed. */
export interface FileVersion {
  etag: string | null;
  lastModified: string | null;
}

export interface StaffingWorkbook {
  name: string;
  /** Null for a saved file, which costs nothing to read again. */
  url: string | null;
  /** Whether it should hold the foreign ministry's posts. Many other ministries have none abroad. */
  isMain: boolean;
  /** Null if it is missing. */
  fetch(known?: FileVersion): Promise<(SourceFile & FileVersion) | "unchanged" | null>;
}

export interface StaffingWorkbooks {
  workbooks: StaffingWorkbook[];
  /** What kept others from being found. */
  faults: string[];
}

export interface WebDocument {
  /** After any redirects. */
  url: string;
  bytes: Buffer;
  contentType: string | null;
}

export interface Sources {
  gazette: GazetteSource;
  staffing(): Promise<StaffingWorkbooks>;
  /** Absent when working from a folder. */
  missionPage?: (url: string) => Promise<WebDocument | null>;
}
