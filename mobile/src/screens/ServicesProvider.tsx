import { IsRestoringProvider, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { OpenedContext } from "@/components/base/AfterOpening";
import { afterPaint } from "@/hooks/useAfterPaint";
import { useHeartbeat } from "@/hooks/useHeartbeat";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/infrastructure/services";

function BackgroundWork({ services }: { services: Services }): null {
  useEffect(() => services.start(), [services]);
  useHeartbeat();
  return null;
}

/** The list is drawn, then its controls. The other kept replies are restored next, and only then is the server asked. */
export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [opened, setOpened] = useState(false);
  useEffect(() => afterPaint(() => setOpened(true)), []);
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    if (opened) return afterPaint(() => void services.cache.restore().then(() => setRestored(true)));
  }, [opened, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.client}>
        <IsRestoringProvider value={!restored}>
          <OpenedContext value={opened}>{children}</OpenedContext>
          {restored && <BackgroundWork services={services} />}
        </IsRestoringProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
