import {
  MAX_LEVEL,
  MIN_LEVEL,
  ministryName,
  regionName,
  type PostingFilter,
  type SavedSearch,
} from "@destinos/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCatalogue } from "./useCatalogue";
import { useServices } from "./useServices";
import { useWords } from "./useWords";

/** A guest has none, and the server is not asked. */
export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const { queries, session } = useServices();
  // A function, because signing out resets the query before any screen has rendered again.
  return useQuery({ ...queries.searches, enabled: () => Boolean(session.me) });
}

/** Gives a function that says a filter in words, such as "canciller · Europe · Embassy". */
export function useFilterWords(): (filter: PostingFilter) => string {
  const { t, language, country } = useWords();
  const postings = useCatalogue().data?.postings;
  return (filter) => {
    const { levelMin, levelMax, diplomatsOnly } = filter;
    const inCountry = postings?.find(({ countryId }) => countryId === filter.country);
    const parts = [
      filter.q,
      filter.postName,
      inCountry ? country(inCountry) : filter.country,
      filter.region && regionName(filter.region, language),
      filter.missionType && t(`missionTypes.${filter.missionType}`),
      filter.ministry && ministryName(filter.ministry, language),
      filter.group && `${t("postings.group")} ${filter.group}`,
      (levelMin ?? levelMax) &&
        t("postings.levelRange", { min: levelMin ?? MIN_LEVEL, max: levelMax ?? MAX_LEVEL }),
      filter.open && t("searches.open"),
      filter.vacant && t("searches.vacant"),
      diplomatsOnly !== undefined &&
        t(diplomatsOnly ? "searches.diplomatsOnly" : "searches.notDiplomatsOnly"),
    ];
    return parts.filter(Boolean).join(" · ") || t("searches.everything");
  };
}
