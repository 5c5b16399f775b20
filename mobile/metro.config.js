const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The build's settings are compiled into the code, so files compiled under other settings must not be reused.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => /^(EXPO_PUBLIC_|APP_|LOCAL_MODE)/.test(name))
    .sort(),
);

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
