import type { JobOffer } from "@destinos/core";
import { useToday } from "@/hooks/useToday";

/** An offer closes after its deadline day, even when the phone's copy dates from while it was open. */
export function useOfferStatus({ deadline, status }: JobOffer): JobOffer["status"] {
  const today = useToday();
  return deadline && deadline < today ? "closed" : status;
}
