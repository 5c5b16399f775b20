// A browser reads its storage at once, so the web app opens it first and starts with the kept list.
// `expo-router/entry` would first start the router and draw an empty root, and that delays the list.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { ServicesContext } from "@/hooks/useServices";
import { openDevice } from "@/infrastructure/device";
import { createServices } from "@/infrastructure/services";
import { WebOpening } from "@/screens/WebOpening";

function App(): ReactElement {
  return <ExpoRoot context={require.context("./app")} />;
}

createServices(openDevice).then(
  (services) =>
    registerRootComponent(() => (
      <ServicesContext value={services}>
        <WebOpening>
          <App />
        </WebOpening>
      </ServicesContext>
    )),
  // With no services, `AppRoot` tries again and shows the failure.
  () => registerRootComponent(App),
);
