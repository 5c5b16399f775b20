import type { Catalogue } from "@destinos/core";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { IconFont } from "@/components/base/Icon";
import { afterPaint } from "@/hooks/useAfterPaint";
import { useServices } from "@/hooks/useServices";
import type { Services } from "@/infrastructure/services";
import { OpeningList } from "./postings/OpeningList";
import { Preferred } from "./Preferred";

/** The kept catalogue, if it has postings and the address asks for all of them. */
function catalogueToOpenOn({ client, queries }: Services): Catalogue | null {
  const { pathname, search } = window.location;
  const catalogue = client.getQueryData(queries.catalogue.queryKey);
  return pathname === "/" && !search && catalogue?.postings.length ? catalogue : null;
}

/** Draws the top of the kept list first. That frame stays on screen while the router starts, and then the app replaces it. */
export function WebOpening({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [catalogue, setCatalogue] = useState(() => catalogueToOpenOn(services));
  useEffect(() => afterPaint(() => setCatalogue(null)), []);
  if (!catalogue) return children;
  const info = services.client.getQueryData(services.queries.info.queryKey);
  return (
    // Whatever fails here fails in the app too, which offers a way back.
    <ErrorBoundary fallback={null}>
      <Preferred>
        <IconFont>
          <OpeningList catalogue={catalogue} info={info} />
        </IconFont>
      </Preferred>
    </ErrorBoundary>
  );
}
