import fc from "fast-check";

// FUZZ_RUNS turns the quick, seeded property tests into a long search with a new seed.
const runs = Number(process.env.FUZZ_RUNS);
fc.configureGlobal(runs ? { numRuns: runs } : { seed: 2027, numRuns: 200 });
