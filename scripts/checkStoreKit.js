// The StoreKit module cannot be compiled without a Mac. This checks what can be: that an iOS build would link it,
// and that its Swift and TypeScript sides use the same names.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { root } from "./steps.js";

const mobile = join(root, "mobile");
const read = (path) => readFileSync(join(mobile, path), "utf8");
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function linkedStoreKit(platform) {
  const json = execFileSync(
    "npx",
    ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"],
    {
      cwd: mobile,
    },
  );
  return JSON.parse(json).modules.find(({ packageName }) => packageName === "store-kit");
}

const linked = linkedStoreKit("apple");
assert(linked, "An iOS build would not link mobile/modules/store-kit.");
assert(!linkedStoreKit("android"), "An Android build would link the StoreKit module.");

const swift = read("modules/store-kit/ios/DestinosStoreKitModule.swift");
const binding = read("src/infrastructure/storeKit.ts").match(/interface StoreKitModule \{.*?\n\}/s)[0];
const sameNames = (what, inSwift, elsewhere) => {
  assert(inSwift.length > 0, `The Swift file declares no ${what}.`);
  assert.deepEqual(inSwift, elsewhere, `The two sides differ in their ${what}: ${inSwift} and ${elsewhere}.`);
};
sameNames(
  "class",
  namesIn(swift, /class (\w+): Module/g),
  linked.modules.map((module) => module.class),
);
sameNames(
  "module name",
  namesIn(swift, /\bName\("(\w+)"\)/g),
  namesIn(read("src/infrastructure/phoneBilling.ts"), /<StoreKitModule>\("(\w+)"\)/g),
);
sameNames(
  "functions",
  namesIn(swift, /Function\("(\w+)"\)/g),
  namesIn(binding, /^ {2}(?!addListener)(\w+)\(/gm),
);
sameNames("events", namesIn(swift, /Events\("(\w+)"\)/g), namesIn(binding, /event: "(\w+)"/g));
console.log(`An iOS build links ${linked.pods[0].podName}.`);
