// Stages 5 and 6: derives the catalogue from the stored facts, and queues and sends the alerts.
import { sendAlerts } from "../../alerts/sendAlerts.ts";
import { changeCatalogue } from "../../catalogue/rebuild.ts";
import type { Context } from "../../ports.ts";

export async function publish(context: Context): Promise<void> {
  await changeCatalogue(context);
  await sendAlerts(context);
}
