const { readFileSync } = require("node:fs");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The build's settings and the app's configuration are compiled into the code, so files compiled under others
// must not be reused.
config.cacheVersion = JSON.stringify([
  Object.entries(process.env)
    .filter(([name]) => /^(EXPO_PUBLIC_|APP_|LOCAL_MODE)/.test(name))
    .sort(),
  ["./app.json", "./app.config.ts"].map((file) => readFileSync(require.resolve(file), "utf8")),
]);

// Every bundle passes through here, whether `expo export`, Gradle or Xcode asked for it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, bundle, ...rest) => {
  const phoneRelease = !bundle.dev && bundle.platform !== "web";
  // A phone's release has no origin to fall back on, and both systems refuse plain HTTP.
  if (phoneRelease && !/^https:\/\/[^/\s]/.test(process.env.EXPO_PUBLIC_API_URL ?? ""))
    throw new Error("A release for a phone needs EXPO_PUBLIC_API_URL, the server's https:// address.");

  const options = await getTransformOptions(entries, bundle, ...rest);
  const transform = {
    // A module runs when it is first used, so the app opens without evaluating the other screens' code.
    inlineRequires: true,
    // On the web Babel compiles the imports, so that `lazyImports` in babel.config.js applies.
    experimentalImportSupport: bundle.platform !== "web",
  };
  return { ...options, transform: { ...options.transform, ...transform } };
};

// LOCAL_MODE=on builds the app with stand-ins for the store, push and sign-in. A release has none of their code.
if (process.env.LOCAL_MODE === "on") {
  const release = require.resolve("./src/infrastructure/device.ts");
  const local = require.resolve("./local/device.tsx");
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    return found.filePath === release ? { ...found, filePath: local } : found;
  };
}

module.exports = config;
