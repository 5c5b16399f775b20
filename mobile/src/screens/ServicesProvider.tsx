import { IsRestoringProvider, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useHeartbeat } from "@/hooks/useHeartbeat";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/infrastructure/services";

function BackgroundWork({ services }: { services: Services }): null {
  useEffect(() => services.start(), [services]);
  useHeartbeat();
  return null;
}

/** The first screen is drawn first. The other kept replies are restored next, and only then is the server asked. */
export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const painted = useAfterPaint(true, false);
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    if (painted) void services.cache.restore().then(() => setRestored(true));
  }, [painted, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.client}>
        <IsRestoringProvider value={!restored}>
          {children}
          {restored && <BackgroundWork services={services} />}
        </IsRestoringProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
