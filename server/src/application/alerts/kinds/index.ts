import { callAlert } from "./call.ts";
import type { AlertKind } from "./kind.ts";
import { reminderAlert } from "./reminder.ts";
import { resultAlert } from "./result.ts";

/** In the order that they are raised. The later ones go to those who got the first. */
export const KINDS: AlertKind[] = [callAlert, reminderAlert, resultAlert];
