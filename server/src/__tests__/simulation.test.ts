// Day by day: calls, results, late renewals, a busy mail server, dropped locks and kills, on two servers.
// What arrives is compared with what a plain model of the rules says is owed.
// SIMULATION=full runs a year for 1,000 subscribers, and SEED picks another run.
import { distinct, groupBy, shiftDay } from "@destinos/core";
import { sql } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import { cleanUp, scratch, TestServer } from "../../testing/harness.ts";
import { award, call } from "../../testing/inventedPages.ts";
import { seeded } from "../../testing/inventedWorld.ts";
import { MAIL_AT_ONCE, MortalServer } from "../../testing/mortalServer.ts";
import { post } from "../../testing/somePosts.ts";
import { writeItems } from "../../testing/sourceFolder.ts";
import { addSubscribers } from "../../testing/subscribers.ts";
import { editFavourites } from "../application/accounts/favourites.ts";
import { saveSearch } from "../application/alerts/savedSearches.ts";
import { sendAlerts } from "../application/alerts/sendAlerts.ts";
import { receiveNotification } from "../application/billing/ledger.ts";
import { ingestGazette } from "../application/ingestion/gazette.ts";
import { gazetteItemId } from "../domain/catalogue/holders.ts";
import { savedSources } from "../infrastructure/sources/savedSources.ts";

const SIZE =
  process.env.SIMULATION === "full"
    ? { days: 365, subscribers: 1000, posts: 120, killEvery: 2 }
    : { days: 45, subscribers: 25, posts: 12, killEvery: 4 };
const FIRST_DAY = "2027-02-01";
const CITIES = ["Lima", "Tokio", "Oslo", "Rabat", "Dakar", "Manila", "Lisboa", "Seúl", "Hanói", "Bogotá"];
const random = seeded(Number(process.env.SEED ?? 1));
const oneIn = (count) => random.below(count) === 0;
const midnightOf = (day) => Date.parse(day);
afterAll(cleanUp);

/** Periods of 30 days. A third are heard of late, and some users leave for a while. */
function inventRenewals(userId) {
  const renewals = [];
  for (let start = -random.below(30); start < SIZE.days; start += oneIn(8) ? 30 + random.below(40) : 30) {
    const [startsAt, expiresAt] = [start, start + 30].map((day) => midnightOf(shiftDay(FIRST_DAY, day)));
    const period = { kind: "period", periodId: `${start}`, planId: "monthly", trial: false, refunded: false };
    const facts = [{ ...period, startsAt, expiresAt, signedAt: startsAt }];
    const heardOn = shiftDay(FIRST_DAY, Math.max(0, start) + (oneIn(3) ? 1 + random.below(9) : 0));
    renewals.push({ heardOn, expiresAt, statement: { subscriptionId: userId, buyerId: userId, facts } });
  }
  return renewals;
}

/** A call a week, each with a result for some of its posts. One in five is read late, perhaps after it closed. */
function inventGazette(posts) {
  const items = [];
  for (let day = 0; day < SIZE.days; day += 7) {
    const called = distinct(Array.from({ length: 4 }, () => random.pick(posts)));
    const item = call(`BOE-A-2027-${day + 1}`, shiftDay(FIRST_DAY, day), called);
    const decided = called.filter((_, index) => index === 0 || oneIn(2));
    const awards = decided.map((each) => [each, "EJEMPLO, PERSONA"]);
    const result = award(`BOE-A-2027-${day + 1001}`, shiftDay(item.day, 31), awards, item.day);
    const readOn = shiftDay(item.day, oneIn(5) ? random.below(30) : 0);
    items.push({ ...item, readOn, posts: called, result }, { ...result, readOn: result.day, posts: decided });
  }
  return items;
}

/** The rules of docs/alerts.md, for one day. It adds to `owed` and to each follower's `alertedOn`. */
function applyRules(today, items, owed) {
  for (const { followers = [], closesOn, ref, result } of items) {
    const decided = items.find((item) => item.ref === result?.ref)?.posts;
    for (const follower of followers) {
      const { user } = follower;
      const own = follower.found.concat(follower.starred.filter((each) => user.favourites.has(each)));
      if (user.goUntil <= midnightOf(today) || own.length === 0) continue;
      const owe = (kind, about) => owed.add(`${user.id} ${kind} ${gazetteItemId(about)}`);
      if (today <= closesOn) {
        follower.alertedOn ??= today;
        owe("call", ref);
        const lastDays = shiftDay(closesOn, -3);
        if (today >= lastDays && follower.alertedOn < lastDays) owe("reminder", ref);
      }
      const isNews = today >= result.day && today <= shiftDay(result.day, 30);
      if (isNews && follower.alertedOn && own.some((each) => decided.includes(each)))
        owe("result", result.ref);
    }
  }
}

test(
  "no owed alert is missing, and only a mail in flight at a kill is repeated",
  async () => {
    const host = await TestServer.start();
    const posts = Array.from({ length: SIZE.posts }, (_, index) =>
      post(CITIES[index % CITIES.length], "embassy", `${7_200_000 + index}`),
    );
    await host.staffing(posts);
    for (const each of posts) each.id = (await host.posting(each.code)).id;
    await host.context.rounds.stop();
    const { db } = host.context;
    await addSubscribers(db, SIZE.subscribers, "");
    await db.execute(sql`delete from subscriptions; delete from favourites`);
    const { rows } = await db.execute(sql`select id from users order by subject::int`);
    const users = rows.map(({ id }) => ({
      id,
      favourites: new Set(),
      goUntil: 0,
      renewals: inventRenewals(id),
    }));
    const items = inventGazette(posts);

    let today = FIRST_DAY;
    let mailBusy = false;
    const faults = seeded(random.below(1e6));
    const arrivals = [];
    const surroundings = {
      locks: new Map(),
      isMailBusy: () => mailBusy && faults.below(3) === 0,
      arrived(channel, { userId, kind, gazetteItemId: itemId }, from) {
        arrivals.push({ channel, from, alert: `${userId} ${kind} ${itemId}` });
        if (faults.below(40) === 0) surroundings.locks.delete("alerts");
        if (channel === "email" && from.doomed && faults.below(5) === 0) from.stepsLeft = 0;
      },
    };
    const base = {
      ...host.context,
      clock: { now: () => new Date(`${today}T09:00:00Z`) },
      stores: { local: { readNotification: async (statement) => [statement] } },
    };
    const servers = [0, 1].map(() => new MortalServer(base, surroundings));
    const counts = { kills: 0, lateRenewals: 0, ingestions: 0 };
    const owed = new Set();

    async function toggleFavourite(user, each) {
      const removed = user.favourites.delete(each);
      if (!removed) user.favourites.add(each);
      await editFavourites(base, user.id, {
        add: removed ? [] : [each.id],
        remove: removed ? [each.id] : [],
      });
    }
    for (const user of users) {
      for (let count = 0; count < 4; count++) await toggleFavourite(user, random.pick(posts));
      if (oneIn(4))
        await saveSearch(base, user.id, { name: "s", filter: { q: (user.city = random.pick(CITIES)) } });
    }

    for (let day = 0; day < SIZE.days; today = shiftDay(FIRST_DAY, ++day)) {
      for (const user of users) if (oneIn(100)) await toggleFavourite(user, random.pick(posts));
      mailBusy = oneIn(6);
      for (const user of users)
        for (const { heardOn, expiresAt, statement } of user.renewals) {
          if (heardOn !== today) continue;
          counts.lateRenewals += Number(day > 0 && user.goUntil < midnightOf(today));
          user.goUntil = Math.max(user.goUntil, expiresAt);
          await receiveNotification(random.pick(servers).context, "local", statement);
        }

      const read = items.filter(({ readOn }) => readOn === today);
      const ingest = ({ context }) =>
        ingestGazette(context, savedSources(writeItems(scratch(), read)).gazette);
      if (read.length > 0) {
        const [first, second] = oneIn(2) ? servers : servers.toReversed();
        // In turn, a kill comes at any step of the day's work, or while mail is in flight.
        if (++counts.ingestions % SIZE.killEvery === 0) {
          if (counts.ingestions % (2 * SIZE.killEvery) === 0) first.stepsLeft = random.below(90);
          else first.doomed = second.doomed = true;
        }
        let ingesting = true;
        const ingested = ingest(first).finally(() => (ingesting = false));
        const competing = async () => {
          while (ingesting) await sendAlerts(second.context).then(() => sleep(150));
        };
        await Promise.allSettled([ingested, competing()]);
        for (const [index, server] of servers.entries()) {
          await server.context.rounds.ended();
          if (!server.isDead) Object.assign(server, { stepsLeft: Infinity, doomed: false });
          else servers[index] = new MortalServer(base, surroundings);
          counts.kills += Number(server.isDead);
        }
        if (first.isDead) await ingest(servers[0]);
      }
      mailBusy = false;
      await Promise.all(servers.map(({ context }) => context.rounds.ended()));
      await sendAlerts(random.pick(servers).context);

      for (const item of read.filter(({ result }) => result)) {
        await host.running.catalogue.refresh();
        item.closesOn = (await host.guest.get(`/gazette/${item.ref}`)).closesOn;
        item.followers = users.map((user) => ({
          user,
          starred: item.posts.filter((each) => user.favourites.has(each)),
          found: item.posts.filter(({ city }) => city === user.city),
        }));
      }
      applyRules(today, items, owed);
    }

    const byChannel = groupBy(arrivals, ({ channel }) => channel);
    for (const channel of ["push", "email"]) {
      const arrived = new Set(byChannel.get(channel).map(({ alert }) => alert));
      const missing = [...owed].filter((alert) => !arrived.has(alert));
      expect({ missing, notOwed: [...arrived].filter((alert) => !owed.has(alert)) }).toEqual({
        missing: [],
        notOwed: [],
      });
    }
    // Of a mail that arrived more than once, every copy but the last came from a server that was then killed.
    const repeated = [...groupBy(byChannel.get("email"), ({ alert }) => alert).values()].flatMap((copies) =>
      copies.slice(0, -1),
    );
    for (const [server, mails] of groupBy(repeated, ({ from }) => from)) {
      const itsLast = byChannel
        .get("email")
        .filter(({ from }) => from === server)
        .slice(-3 * MAIL_AT_ONCE);
      expect([
        server.isDead,
        mails.length <= MAIL_AT_ONCE,
        mails.every((mail) => itsLast.includes(mail)),
      ]).toEqual([true, true, true]);
    }
    const kinds = Object.fromEntries(
      [...groupBy(owed, (alert) => alert.split(" ")[1])].map(([kind, all]) => [kind, all.length]),
    );
    const summary = { ...kinds, ...counts, repeatedMails: repeated.length };
    for (const figure of ["call", "reminder", "result", "kills", "lateRenewals"])
      expect(summary[figure]).toBeGreaterThan(0);
    if (process.env.SIMULATION) console.log(summary);
  },
  SIZE.days * (process.env.SIMULATION ? 10_000 : 3000),
);
