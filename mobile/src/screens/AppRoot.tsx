import Constants from "expo-constants";
import { SplashScreen, Stack } from "expo-router";
import { useContext, useEffect, useState, type ReactElement } from "react";
import { InteractionManager, KeyboardAvoidingView, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { isOlder } from "@/application/versions";
import { IconFont } from "@/components/base/Icon";
import { Notice } from "@/components/base/Notice";
import { DialogHost } from "@/components/layout/DialogHost";
import { useServiceInfo } from "@/hooks/useCatalogue";
import { ServicesContext, useMe, useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { openDevice } from "@/infrastructure/device";
import { createServices, type Services } from "@/infrastructure/services";
import { themed } from "@/theme";
import { DeletionNotice } from "./account/DeletionNotice";
import { ModeStrip } from "./ModeStrip";
import { Preferred } from "./Preferred";
import { ServicesProvider } from "./ServicesProvider";
import { StartFailed, UpdateNeeded } from "./WholeAppNotices";

void SplashScreen.preventAutoHideAsync();

// With no deadline, a list on the web draws its next rows only when the browser is idle. Chrome is never idle while
// the user keeps trying to scroll, so the list would stay at its first cards.
const FRAME_MS = 16;
if (Platform.OS === "web") InteractionManager.setDeadline(FRAME_MS);

const useStyles = themed((palette) => ({ ground: { flex: 1, backgroundColor: palette.ground } }));

function Frame(): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { t, language } = useWords();
  const info = useServiceInfo();
  const version = Constants.expoConfig?.version;
  const outdated = info && version && isOlder(version, info.minAppVersion);
  const userId = useMe()?.id;
  const unsaved = useStore(services.favourites.state.onDisk, ({ failed }) => failed);
  const { top, left, right } = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
    // Alerts are written in the app's language.
    if (userId) services.api("updateMe", { body: { language } }).catch(() => undefined);
  }, [services, language, userId]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <ModeStrip info={info} />
      {unsaved && <Notice tone="danger" text={t("common.unsaved")} />}
      <DeletionNotice />
      {services.device.Overlay && <services.device.Overlay />}
      {outdated ? (
        <UpdateNeeded />
      ) : (
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.ground }} />
      )}
    </KeyboardAvoidingView>
  );
}

/** Opens what the phone has stored before the first screen, so that the cached lists show at once. */
export function AppRoot(): ReactElement | null {
  const openedByEntry = useContext(ServicesContext);
  const [services, setServices] = useState<Services | "failed" | null>(openedByEntry);
  useEffect(() => {
    if (services) return;
    void createServices(openDevice)
      .then(setServices, () => setServices("failed"))
      .finally(SplashScreen.hideAsync);
  }, [services]);

  if (services === "failed") return <StartFailed retry={() => setServices(null)} />;
  return (
    services && (
      <ServicesProvider services={services}>
        <Preferred>
          <IconFont>
            <DialogHost>
              <Frame />
            </DialogHost>
          </IconFont>
        </Preferred>
      </ServicesProvider>
    )
  );
}
