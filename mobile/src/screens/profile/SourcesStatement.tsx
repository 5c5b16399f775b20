import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Block } from "@/components/base/Card";
import { Row } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { sourceName } from "@/components/pay/cityWords";
import { useServiceInfo } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";

const BOE_URL = "https://www.boe.es";

export function SourcesStatement(): ReactElement {
  const words = useWords();
  const { t, localDay } = words;
  const info = useServiceInfo();
  const readAt = info?.sources.find(({ name }) => name === "gazette")?.lastSuccessAt;
  const citySources = (info?.citySources ?? []).map((source) => sourceName(words, source));
  return (
    <Block title={t("sources.title")}>
      <Txt ink="muted">{t("sources.statement")}</Txt>
      {citySources.length > 0 && (
        <Txt ink="muted">{`${t("sources.cities", { names: citySources.join("; ") })} ${t("sources.cityLicences")}`}</Txt>
      )}
      <Row
        role="link"
        ink="accent"
        label={t("sources.boeCredit")}
        note={[BOE_URL, readAt && t("sources.updated", { date: localDay(readAt) })]
          .filter(Boolean)
          .join(" · ")}
        onPress={() => void openBrowserAsync(BOE_URL)}
      />
      <Txt kind="label">{t("sources.notAffiliated")}</Txt>
    </Block>
  );
}
