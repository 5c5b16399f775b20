import { type Holder } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Block } from "@/components/base/Card";
import { Row } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { openGazetteItem } from "@/components/GazetteCard";
import { Loaded } from "@/components/layout/QueryStates";
import { useAllowed } from "@/hooks/useGate";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { LockedCard } from "./LockedCard";

function HolderRow({
  holder: { displayName, fromDate, toDate, sourceResolutionId },
}: {
  holder: Holder;
}): ReactElement {
  const { t, day } = useWords();
  const term = toDate
    ? fromDate
      ? t("holders.between", { from: day(fromDate), to: day(toDate) })
      : t("holders.until", { date: day(toDate) })
    : fromDate && t("holders.since", { date: day(fromDate) });
  return (
    <Row
      role="link"
      label={displayName}
      note={term}
      onPress={sourceResolutionId ? () => openGazetteItem(sourceResolutionId) : undefined}
    />
  );
}

function HolderList({ holders }: { holders: Holder[] }): ReactElement {
  const { t } = useWords();
  const group = (label: string, members: Holder[]): ReactElement | false =>
    members.length > 0 && (
      <View>
        <Txt kind="label" ink="muted">
          {label}
        </Txt>
        {members.map((holder) => (
          <HolderRow key={holder.id} holder={holder} />
        ))}
      </View>
    );
  return (
    <>
      {group(
        t("holders.current"),
        holders.filter(({ toDate }) => !toDate),
      ) || <Txt ink="muted">{t("holders.none")}</Txt>}
      {group(
        t("holders.history"),
        holders.filter(({ toDate }) => toDate),
      )}
      {holders.length > 0 && (
        <Txt kind="caption" ink="muted">
          {t("holders.note")}
        </Txt>
      )}
    </>
  );
}

export function HoldersSection({ postingId }: { postingId: string }): ReactElement {
  const { t } = useWords();
  const allowed = useAllowed("holders");
  const query = useQuery({ ...useServices().queries.holders(postingId), enabled: allowed });
  if (!allowed) return <LockedCard feature="holders" />;
  return (
    <Block title={t("holders.title")}>
      <Loaded query={query}>{({ items }) => <HolderList holders={items} />}</Loaded>
    </Block>
  );
}
