// The part of the app's configuration that comes from the build's settings. The rest is in app.json.
import type { ConfigContext, ExpoConfig } from "expo/config";

/** Good for a development build. The stores refuse it. */
const DEVELOPMENT_ID = "com.example.destinos";
/** The links that open in the app. Others on the same host, such as the API's, stay in the browser. */
const LINKED_PATHS = ["/postings/", "/gazette/", "/jobs/", "/calculator"];

export default function withBuildSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const id = process.env.APP_ID || DEVELOPMENT_ID;
  const host = process.env.APP_LINK_HOST || undefined;
  if (host && !/^[\w.-]+$/.test(host))
    throw new Error(`APP_LINK_HOST must be a host name such as destinos.example.org, not "${host}".`);
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: id,
      appStoreUrl: process.env.APP_STORE_URL || undefined,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
    },
    android: {
      ...config.android,
      package: id,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${id}`,
      intentFilters: host
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: LINKED_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
            },
          ]
        : undefined,
    },
  };
}
