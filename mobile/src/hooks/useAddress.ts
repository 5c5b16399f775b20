import { useNavigation } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";

/**
 * Keeps a screen's inputs and its address in step. Gives the function that writes the address, and calls
 * `onLinkOpened` when anything else has changed it. Both addresses must have the same names in the same order.
 */
export function useAddress<Address extends object>(
  address: Address,
  onLinkOpened: () => void,
): (address: Address) => void {
  const navigation = useNavigation<{ setParams(params: Address): void }>();
  const current = JSON.stringify(address);
  const written = useRef(current);
  const linkOpened = useEffectEvent(onLinkOpened);
  useEffect(() => {
    if (written.current !== current) linkOpened();
    written.current = current;
  }, [current]);

  return useCallback(
    (next) => {
      if (written.current === JSON.stringify(next)) return;
      written.current = JSON.stringify(next);
      navigation.setParams(next);
    },
    [navigation],
  );
}
