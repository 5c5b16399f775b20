import { Tabs } from "expo-router";
import type { ReactElement } from "react";
import { FloatingTabs, TAB_ICONS } from "@/components/layout/FloatingTabs";
import { usePalette } from "@/theme";

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <FloatingTabs {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: usePalette().ground } }}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
