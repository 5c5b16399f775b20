import fc from "fast-check";
import { mergeFacts, planAt } from "../index.ts";

const period = (periodId, startsAt, expiresAt, more = {}) => ({
  kind: "period",
  periodId,
  planId: "monthly",
  startsAt,
  expiresAt,
  trial: false,
  refunded: false,
  signedAt: startsAt,
  ...more,
});
const renewal = (periodId, signedAt, more = {}) => ({
  kind: "renewal",
  periodId,
  signedAt,
  autoRenew: true,
  billingIssue: false,
  graceUntil: null,
  ...more,
});
const statusAt = (now, ...subscriptions) => {
  const { plan, status } = planAt(
    subscriptions.map((facts) => ({ facts })),
    now,
  );
  return `${plan} ${status}`;
};
const may = period("may", 0, 100);
const june = period("june", 100, 200);

test.each([
  ["a paid period", 99, [[may]], "go renews"],
  ["the moment of expiry", 100, [[may]], "free expired"],
  ["a trial", 50, [[{ ...may, trial: true }]], "go trial"],
  ["cancelling keeps GO", 50, [[may, renewal("may", 10, { autoRenew: false })]], "go ends"],
  [
    "grace keeps GO",
    110,
    [[may, renewal("may", 100, { billingIssue: true, graceUntil: 120 })]],
    "go payment_problem",
  ],
  [
    "a failed renewal that arrives after the recovery",
    150,
    [[may, june, renewal("may", 140, { billingIssue: true })]],
    "go renews",
  ],
  [
    "a refund of the current period",
    150,
    [[may, june, { ...june, refunded: true, signedAt: 140 }]],
    "free expired",
  ],
  [
    "a later refund of an earlier period",
    150,
    [[may, june, { ...may, refunded: true, signedAt: 140 }]],
    "go renews",
  ],
  [
    "a refund that is reversed",
    50,
    [
      [
        { ...may, refunded: true, signedAt: 10 },
        { ...may, signedAt: 20 },
      ],
    ],
    "go renews",
  ],
  [
    "an old subscription's end beside a new one",
    150,
    [[{ ...may, refunded: true, signedAt: 149 }], [june]],
    "go renews",
  ],
])("%s", (_, now, subscriptions, expected) => expect(statusAt(now, ...subscriptions)).toBe(expected));

test("any order or repetition of store events gives the same plan", () => {
  const time = fc.integer({ min: 0, max: 6 });
  const common = { periodId: fc.constantFrom("a", "b", "c"), signedAt: time };
  const fact = fc.oneof(
    fc.record({
      ...common,
      kind: fc.constant("period"),
      planId: fc.constantFrom("monthly", "yearly", null),
      startsAt: time,
      expiresAt: time,
      trial: fc.boolean(),
      refunded: fc.boolean(),
    }),
    fc.record({
      ...common,
      kind: fc.constant("renewal"),
      autoRenew: fc.boolean(),
      billingIssue: fc.boolean(),
      graceUntil: fc.option(fc.integer({ min: 1, max: 9 })),
    }),
  );
  const events = fc.array(fc.tuple(fc.nat(1), fact), { minLength: 1, maxLength: 12 });
  const deliveries = events.chain((list) =>
    fc.tuple(
      fc.constant(list),
      fc
        .subarray(list)
        .chain((repeats) =>
          fc.shuffledSubarray([...list, ...repeats], { minLength: list.length + repeats.length }),
        ),
    ),
  );
  const deliver = (list) =>
    list.reduce(
      (ledger, [which, event]) => ledger.with(which, { facts: mergeFacts([...ledger[which].facts, event]) }),
      [{ facts: [] }, { facts: [] }],
    );

  fc.assert(
    fc.property(deliveries, time, ([inOrder, shuffled], now) => {
      expect(planAt(deliver(shuffled), now)).toEqual(planAt(deliver(inOrder), now));
    }),
  );
});
