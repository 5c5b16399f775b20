// A browser reads its storage at once, so the web app opens it first and then draws everything in one pass.
// `expo-router/entry` would first draw an empty root, in slices, and that delays the cached list.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ServicesContext } from "@/hooks/useServices";
import { openDevice } from "@/infrastructure/device";
import { createServices } from "@/infrastructure/services";

const routes = require.context("./app");

void createServices(openDevice)
  // With no services, `AppRoot` tries again and shows the failure.
  .catch(() => null)
  .then((services) =>
    registerRootComponent(() => (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    )),
  );
