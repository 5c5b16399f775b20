import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";
import { goBack } from "@/components/layout/Page";

/** Where a provider's reply lands. On the web it hands the reply to the window that asked; Android opens it as a link too. */
export function SignedInScreen(): null {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== "success") goBack();
  }, []);
  return null;
}
