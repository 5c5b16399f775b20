import { planAllows, type Feature } from "@destinos/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useStore } from "zustand";
import { useServices } from "./useServices";

export interface Gate {
  allowed: boolean;
  /** Does the action, by way of the Paywall if the plan lacks the feature. */
  pass(action?: () => void): void;
}

export function useAllowed(feature: Feature): boolean {
  return useStore(useServices().session.account, ({ me }) => planAllows(me?.plan ?? "free", feature));
}

/** `postingId` tells the Paywall which city the user wanted. It may list several, with commas. */
export function useGate(feature: Feature, postingId?: string): Gate {
  const { session } = useServices();
  const allowed = useAllowed(feature);
  const wanted = useRef<(() => void) | undefined>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (planAllows(session.me?.plan ?? "free", feature)) wanted.current?.();
      wanted.current = undefined;
    }, [session, feature]),
  );
  return {
    allowed,
    pass(action) {
      if (allowed) return action?.();
      wanted.current = action;
      router.push({ pathname: "/paywall", params: { feature, postingId } });
    },
  };
}
