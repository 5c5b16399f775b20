import { estimatePosting, type LabelledEstimate, type Posting, type Situation } from "@destinos/core";
import { useStore } from "zustand";
import { MAX_COMPARED } from "@/application/ownPay";
import { useCatalogue } from "./useCatalogue";
import { useServices } from "./useServices";

export function useSituation(): Situation {
  return useStore(useServices().ownPay, ({ situation }) => situation);
}

/** Gives what a posting would pay this user, with any indemnity that they typed for its country. */
export function useEstimator(): (posting: Posting) => LabelledEstimate | null {
  const table = useCatalogue().data?.salaryTable;
  const situation = useSituation();
  const indemnities = useStore(useServices().ownPay, (state) => state.indemnities);
  return (posting) =>
    table ? estimatePosting(table, posting, situation, indemnities[posting.countryId]) : null;
}

export interface Comparison {
  postings: Posting[];
  full: boolean;
  add(id: string): void;
  remove(id: string): void;
}

export function useComparison(): Comparison {
  const { ownPay } = useServices();
  const search = useCatalogue().data?.search;
  const compared = useStore(ownPay, (state) => state.compared);
  const postings = compared.flatMap((id) => search?.posting(id) ?? []);
  // A posting that the catalogue no longer has cannot be seen or removed, so it takes no place.
  const othersThan = (id: string): string[] =>
    postings.map((posting) => posting.id).filter((at) => at !== id);
  return {
    postings,
    full: postings.length >= MAX_COMPARED,
    add: (id) => void ownPay.setState({ compared: [...othersThan(id), id].slice(0, MAX_COMPARED) }),
    remove: (id) => void ownPay.setState({ compared: othersThan(id) }),
  };
}
