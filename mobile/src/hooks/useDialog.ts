import { createContext, useContext } from "react";

export interface DialogRequest {
  title: string;
  message: string;
  /** The button that agrees. Without it, the dialog only informs. */
  confirm?: string;
  destructive?: boolean;
}

/** Resolves with whether the user agreed. */
export type ShowDialog = (request: DialogRequest) => Promise<boolean>;
export const DialogContext = createContext<ShowDialog>(async () => false);

export function useDialog(): ShowDialog {
  return useContext(DialogContext);
}
