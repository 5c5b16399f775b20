import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useOffline } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, round, size, space, themed } from "@/theme";
import { Button } from "../base/Button";
import { Card } from "../base/Card";
import { Icon, type IconName } from "../base/Icon";
import { Notice } from "../base/Notice";
import { Txt } from "../base/Txt";

export type QueryState = Pick<UseQueryResult, "data" | "error" | "dataUpdatedAt"> & {
  refetch(): Promise<unknown>;
};

const useStyles = themed((palette) => ({
  message: { alignItems: "center", padding: space.wide },
  halo: { backgroundColor: palette.tint, borderRadius: size.touch, padding: space.edge },
  skeleton: { height: size.skeleton },
  line: { height: space.edge, width: "55%", borderRadius: round.badge, backgroundColor: palette.border },
  slab: { flex: 1, borderRadius: round.inset, backgroundColor: palette.inset },
}));

export function MessageCard({
  icon,
  title,
  message,
  action,
}: {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void } | false;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.message}>
      <View style={styles.halo}>
        <Icon name={icon} points={size.largeIcon} />
      </View>
      <Txt kind="section" style={layout.centred}>
        {title}
      </Txt>
      {message ? (
        <Txt ink="muted" style={layout.centred}>
          {message}
        </Txt>
      ) : null}
      {action && <Button {...action} />}
    </Card>
  );
}

/** What stands in for a query's content: skeletons, or the error with a retry. */
export function Waiting({ query, cards = 1 }: { query: QueryState; cards?: number }): ReactElement {
  const styles = useStyles();
  const { t, problem } = useWords();
  if (query.error) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t("common.loadFailed")}
        message={problem(query.error)}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={layout.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.skeleton}>
          <View style={styles.line} />
          <View style={styles.slab} />
        </Card>
      ))}
    </View>
  );
}

/** Says how old the data on screen is, when it could not be refreshed. */
export function Freshness({ query }: { query: QueryState }): ReactElement | null {
  const { t, localDay } = useWords();
  const offline = useOffline();
  if (!query.data || !query.dataUpdatedAt || !(offline || query.error)) return null;
  const date = localDay(query.dataUpdatedAt);
  if (offline)
    return <Notice tone="warning" icon="cloud-offline-outline" text={t("common.offline", { date })} />;
  return (
    <Notice tone="warning" text={t("common.stale", { date })}>
      <Button kind="outline" label={t("common.retry")} onPress={() => void query.refetch()} />
    </Notice>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryState & { data: Data | undefined };
  children(data: Data): ReactNode;
}): ReactNode {
  return query.data === undefined ? <Waiting query={query} /> : children(query.data as Data);
}
