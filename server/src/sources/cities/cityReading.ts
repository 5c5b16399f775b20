import { distinct } from "@destinos/core";
import type { CityValue } from "../../domain/cities.ts";
import type { Cell } from "../table/cell.ts";
import { UniqueRows } from "../table/table.ts";

/** What has been read from one file of city figures. */
export class CityReading {
  private readonly rows = new UniqueRows<CityValue>();
  private readonly unknownPlaces: string[] = [];

  /** `cell` is blamed if an earlier row gave another value for the same place and period. */
  add(value: CityValue, cell: Cell): void {
    const { cityKey, metric, series, year, half } = value;
    this.rows.add([cityKey, metric, series, year, half].join(" "), value, cell);
  }

  skip(label: string): void {
    this.unknownPlaces.push(label);
  }

  get values(): CityValue[] {
    return this.rows.values();
  }

  /** The labels of the places that could not be identified. */
  get skipped(): string[] {
    return distinct(this.unknownPlaces);
  }
}
