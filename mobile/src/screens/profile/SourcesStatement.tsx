import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Block } from "@/components/base/Card";
import { Row } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { useServiceInfo } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";

const BOE_URL = "https://www.boe.es";

export function SourcesStatement(): ReactElement {
  const { t, localDay } = useWords();
  const info = useServiceInfo();
  const readAt = info?.sources.find(({ name }) => name === "gazette")?.lastSuccessAt;
  return (
    <Block title={t("sources.title")}>
      <Txt ink="muted">{t("sources.statement")}</Txt>
      {info && info.citySources.length > 0 && (
        <Txt ink="muted">{t("sources.cities", { names: info.citySources.join("; ") })}</Txt>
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
