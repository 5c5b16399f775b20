// Local mode's stand-ins for the phone's store, push service and sign-in. No release includes this folder.
import { getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useAllowed } from "@/hooks/useGate";
import { languageOf } from "@/i18n";
import type { OpenDevice } from "@/infrastructure/deviceParts";
import { LocalBilling } from "./billing";
import { ControlsSheet } from "./ControlsSheet";
import { openLocalPhone } from "./phone";
import { PurchaseSheet } from "./PurchaseSheet";
import { LocalPush } from "./push";
import { PushBanner } from "./PushBanner";
import { SignInForm } from "./SignInForm";

export const openDevice: OpenDevice = async (api, deviceId) => {
  const phone = await openLocalPhone();
  const billing = new LocalBilling(api, deviceId, phone, languageOf(getLocales()));
  const push = new LocalPush(`local-${deviceId}`, phone);

  function Overlay(): ReactElement {
    return (
      <>
        {useAllowed("alerts") && <PushBanner push={push} />}
        {useStore(phone.controlsShown) && <ControlsSheet billing={billing} phone={phone} />}
        <PurchaseSheet billing={billing} />
      </>
    );
  }
  // Wrapped, so that the form's code runs only when it is shown.
  return { billing, push, Overlay, SignIn: (props) => <SignInForm {...props} /> };
};
