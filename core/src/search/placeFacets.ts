import type { Area } from "./query.ts";
import { regionsOf, type Region } from "./regions.ts";
import { Facet, unionOf, type RowSet } from "./rowSets.ts";

/** The rows of each city, country and region. */
export class PlaceFacets<Row> {
  private readonly byCity: Facet<Row, string>;
  private readonly byCountry: Facet<Row, string>;
  private readonly byRegion: Facet<Row, Region>;

  constructor(rows: readonly Row[], citiesOf: (row: Row) => string[], countriesOf: (row: Row) => string[]) {
    this.byCity = new Facet(rows, citiesOf);
    this.byCountry = new Facet(rows, countriesOf);
    this.byRegion = new Facet(rows, (row) => countriesOf(row).flatMap(regionsOf));
  }

  update(): void {
    for (const facet of [this.byCity, this.byCountry, this.byRegion]) facet.upToDate();
  }

  within(areas: readonly Area[]): RowSet {
    return unionOf(
      areas.map(({ city, countryId = "", region }) => {
        if (city) return this.byCity.withAny([city]);
        return region ? this.byRegion.withAny([region]) : this.byCountry.withAny([countryId]);
      }),
    );
  }
}
