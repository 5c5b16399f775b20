// The parts of a posting's detail that are about applying for it.
import { openUntil, type GazetteItem, type LastCall, type Posting } from "@destinos/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/base/Banner";
import { Block, Fact } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { openStatus } from "@/components/gazette/callWords";
import { openGazetteItem } from "@/components/GazetteCard";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

/** Shown while a call is open. It leads to that call once the posting's `calls` are known. */
export function CallBanner({
  posting,
  calls,
}: {
  posting: Posting;
  calls?: GazetteItem[];
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const closingDay = openUntil(posting, today);
  if (!closingDay) return null;
  const call = calls?.find(
    ({ annulled, closingDates }) => !annulled && closingDates.some(({ day }) => day === closingDay),
  );
  const { label, tone } = openStatus(words, closingDay, today);
  const closes = t("calls.closes", { date: words.day(closingDay) });
  return (
    <Banner
      icon="megaphone-outline"
      tone={tone}
      title={label}
      note={call && call.closingDates.length > 1 ? `${closes}. ${t("calls.severalDates")}` : closes}
      onPress={call && (() => openGazetteItem(call.id))}
    />
  );
}

export function WhoMayApply({ posting }: { posting: Posting }): ReactElement {
  const { t, day } = useWords();
  const { groups, corps, diplomatsOnly, provision, vacant, vacantAsOf } = posting;
  const unknown = t("common.notPublished");
  if (provision === "decree")
    return (
      <Block title={t("posting.who")}>
        <Txt>{t("posting.nobodyApplies")}</Txt>
      </Block>
    );
  return (
    <Block title={t("posting.who")}>
      <Fact label={t("posting.groups")} value={groups.join(", ") || unknown} />
      <Fact
        label={t("posting.corps")}
        value={diplomatsOnly ? t("postings.diplomatsOnly") : (corps ?? unknown)}
        note={!diplomatsOnly && /\bEX ?\d/.test(corps ?? "") && t("posting.exclusionKey")}
      />
      <Fact
        label={t("posting.method")}
        value={provision ? t(`provisions.${provision}`) : unknown}
        note={provision ? t(`posting.methods.${provision}`) : undefined}
      />
      {vacant !== null && vacantAsOf && (
        <Fact
          label={t("posting.listOf", { date: day(vacantAsOf) })}
          value={t(vacant ? "posting.vacant" : "posting.filled")}
          note={vacant && t("posting.vacantNote")}
        />
      )}
    </Block>
  );
}

/** In the annex's own words. */
export function Duties({ lastCall }: { lastCall: LastCall }): ReactElement | null {
  const { t, day } = useWords();
  const parts = (["duties", "merits"] as const).filter((part) => lastCall[part]);
  if (parts.length === 0) return null;
  return (
    <Block title={t("posting.dutiesAndMerits")}>
      {parts.map((part) => (
        <View key={part} style={layout.tight}>
          <Txt kind="label" ink="muted">
            {t(`posting.${part}`)}
          </Txt>
          <Txt selectable>{lastCall[part]}</Txt>
        </View>
      ))}
      <Txt kind="caption" ink="muted">
        {t("posting.fromCall", { date: day(lastCall.publishedOn), reference: lastCall.gazetteRef })}
      </Txt>
    </Block>
  );
}
