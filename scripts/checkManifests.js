// Generates the native projects in a copy of the app, and checks what a store would read in them. It needs no native SDK.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { root } from "./steps.js";

const SETTINGS = { APP_ID: "org.example.checked", APP_LINK_HOST: "links.example.org" };

/** Every permission that the app may hold, and why. */
const NEEDED_PERMISSIONS = {
  INTERNET: "the API",
  ACCESS_NETWORK_STATE: "knowing when it is offline",
  ACCESS_WIFI_STATE: "knowing when it is offline",
  VIBRATE: "haptics and notifications",
  POST_NOTIFICATIONS: "alerts",
  RECEIVE_BOOT_COMPLETED: "collecting alerts after a restart",
  WAKE_LOCK: "collecting alerts in the background",
};

const folder = mkdtempSync(join(tmpdir(), "destinos-prebuild-"));
const app = join(folder, "mobile");
const read = (path) => readFileSync(join(app, path), "utf8");

function tool(name, args, env) {
  return spawnSync(join(root, "node_modules/.bin", name), args, {
    cwd: app,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", ...SETTINGS, ...env },
    encoding: "utf8",
  });
}

function outputOf(name, ...args) {
  const { status, stdout, stderr } = tool(name, args);
  assert.equal(status, 0, stdout + stderr);
  return stdout;
}

function permissionsIn(manifest) {
  const tags = manifest.match(/<uses-permission\s[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges these into the app's manifest, so their permissions count too. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(outputOf("expo-modules-autolinking", command, "--platform", "android", "--json"));
  const folders = [
    ...linked("resolve").modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return folders
    .map((sourceDir) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((file) => readFileSync(file, "utf8"));
}

function checkAndroid() {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const blocked = asked.filter(({ removed }) => removed).map(({ name }) => name);
  const held = [...new Set(asked.map(({ name }) => name))].filter((name) => !blocked.includes(name));
  assert.deepEqual(held.sort(), Object.keys(NEEDED_PERMISSIONS).sort(), "Android's permissions");
  assert.match(read("android/app/build.gradle"), new RegExp(`applicationId '${SETTINGS.APP_ID}'`));
  assert.match(manifest, new RegExp(`autoVerify="true"[^]*android:host="${SETTINGS.APP_LINK_HOST}"`));
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos() {
  const info = read("ios/Destinos/Info.plist");
  const entitlements = read("ios/Destinos/Destinos.entitlements");
  const project = read("ios/Destinos.xcodeproj/project.pbxproj");
  assert.match(project, new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${SETTINGS.APP_ID}`));
  assert.match(info, /UIApplicationSceneManifest/);
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  // The development client finds its bundler on the local network. It removes this text from a release.
  const prompts = info.match(/NS\w+UsageDescription/g)?.filter((key) => !key.includes("LocalNetwork"));
  assert.deepEqual(prompts ?? [], [], "iOS asks for no permission but notifications");
  assert.match(entitlements, new RegExp(`applinks:${SETTINGS.APP_LINK_HOST}`));
  assert.match(entitlements, /com\.apple\.developer\.applesignin/);
  assert.doesNotMatch(entitlements, /aps-environment/);
}

function checkReleaseNeedsServer() {
  const { status, stdout, stderr } = tool("expo", ["export", "--platform", "android"], {
    EXPO_PUBLIC_API_URL: "",
  });
  assert.notEqual(status, 0, "A phone's release was built with no API address.");
  assert.match(stdout + stderr, /needs EXPO_PUBLIC_API_URL/);
}

try {
  mkdirSync(app);
  const generated = ["node_modules", "dist", ".expo", "android", "ios"].map((name) =>
    join(root, "mobile", name),
  );
  cpSync(join(root, "mobile"), app, {
    recursive: true,
    filter: (path) => !generated.includes(path) && !basename(path).startsWith(".env"),
  });
  symlinkSync(join(root, "node_modules"), join(folder, "node_modules"));
  // Expo takes a path with no leading dot for a repository on GitHub.
  outputOf("expo", "prebuild", "--no-install", "--template", "../node_modules/expo/template.tgz");
  checkAndroid();
  checkIos();
  checkReleaseNeedsServer();
  console.log("The native manifests are as expected.");
} finally {
  rmSync(folder, { recursive: true, force: true });
}
