import type { SourceFile } from "../table/sheet.ts";
import { readTable, UniqueRows } from "../table/table.ts";
import { MAX_OFFER_LENGTH, type OfferFacts } from "./offerText.ts";

export type ListedOffer = OfferFacts & { closed: boolean };

export async function parseJobsFile(file: SourceFile): Promise<ListedOffer[]> {
  const rows = await readTable(file, {
    headers: {
      mission: ["mission", "mission_name"],
      city: ["city"],
      role: ["role"],
      deadline: ["deadline"],
      url: ["source_url"],
      body: ["body"],
      status: ["status"],
    },
    required: ["mission", "city", "role", "url"],
    multiline: ["body"],
  });
  const offers = new UniqueRows<ListedOffer>();
  for (const { mission, city, role, deadline, url, body, status } of rows) {
    if (!/^https?:$/.test(URL.parse(url.required())?.protocol ?? ""))
      url.fail("is not an http or https address");
    if (!/^(open|closed|)$/i.test(status.text)) status.fail("is not open or closed");
    if (body.text.length > MAX_OFFER_LENGTH) body.fail(`is over ${MAX_OFFER_LENGTH} characters`);
    const offer = {
      missionName: mission.required(),
      city: city.required(),
      role: role.required(),
      deadline: deadline.day(),
      sourceUrl: url.text,
      body: body.text,
      closed: /closed/i.test(status.text),
    };
    offers.add(`${offer.sourceUrl} ${offer.role} ${offer.city}`, offer, url);
  }
  return offers.values();
}
