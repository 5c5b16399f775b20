import { shiftDay, type GazetteNature } from "@destinos/core";
import { users } from "../../../db/schema.ts";
import { callsIn } from "../threads.ts";
import { wasAlerted, type AlertKind } from "./kind.ts";

const DECIDING: GazetteNature[] = ["award", "unfilled", "annulment"];
const NEWS_FOR_DAYS = 30;

/** A post of a call has been awarded, left unfilled or annulled. For those who were alerted of the call. */
export const resultAlert: AlertKind = {
  name: "result",
  wanted: users.resultAlerts,
  occasions: (thread, today) =>
    thread.followUps.flatMap((item) => {
      const lastDay = shiftDay(item.publishedOn, NEWS_FOR_DAYS);
      if (!DECIDING.includes(item.nature) || lastDay < today) return [];
      const followed = callsIn(thread);
      return [{ item, followed, lastDay, onlyFor: wasAlerted("call", followed) }];
    }),
};
