import { toEuros, type Posting, type SalaryEstimate } from "@destinos/core";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/base/Button";
import { Fact, HeroCard } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { Freshness, Waiting, type QueryState } from "@/components/layout/QueryStates";
import { useCatalogue, type IndexedCatalogue } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";
import { size } from "@/theme";
import { Breakdown, Deductions } from "./Breakdown";
import { NumberField, SalaryInputs } from "./SalaryInputs";
import { useCalculator } from "./useCalculator";

function omission({ allowance, module }: SalaryEstimate, posting: Posting | undefined) {
  if (allowance === null && module === null) return posting ? "withoutBoth" : "withoutPosting";
  return allowance === null ? "withoutAllowance" : module === null ? "withoutModule" : null;
}

function CalculatorForm({
  catalogue,
  postingId,
  query,
}: {
  catalogue: IndexedCatalogue;
  postingId: string;
  query: QueryState;
}): ReactElement {
  const { t, euros } = useWords();
  const calculator = useCalculator(catalogue, postingId);
  const table = catalogue.salaryTable;
  const [ownRates, setOwnRates] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const { result, posting, fields } = calculator;
  const estimate = typeof result === "string" ? null : result;
  const net = typeof result === "string" ? t(`calculator.${result}`) : euros(toEuros(result.net));
  const leftOut = estimate && omission(estimate, posting);

  return (
    <StackPage
      title={t("calculator.title")}
      foot={
        scrolled && (
          <Fact label={t("calculator.net")} value={net} note={leftOut ? t("calculator.partial") : false} />
        )
      }
    >
      <Scroller
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > size.control * 2)}
      >
        <Freshness query={query} />
        <HeroCard
          label={t("calculator.net")}
          value={net}
          quiet={!estimate}
          notes={[
            table && t("calculator.ordinaryMonth", { year: table.year }),
            leftOut && t(`calculator.${leftOut}`),
          ]}
        />
        <SalaryInputs calculator={calculator} />
        {ownRates ? (
          <>
            <NumberField
              calculator={calculator}
              name="irpfRate"
              label={t("calculator.irpfInput")}
              placeholder={t("calculator.optional")}
            />
            <NumberField
              calculator={calculator}
              name="socialRate"
              label={t("calculator.socialInput")}
              placeholder={t("calculator.optional")}
            />
          </>
        ) : (
          <Button
            kind="plain"
            icon="options-outline"
            label={t("calculator.ownRates")}
            onPress={() => setOwnRates(true)}
          />
        )}
        {estimate && <Breakdown estimate={estimate} />}
        {estimate && table && (
          <Deductions estimate={estimate} table={table} ownIrpf={Boolean(fields.irpfRate?.trim())} />
        )}
        <Txt ink="muted">{t("calculator.disclaimer")}</Txt>
      </Scroller>
    </StackPage>
  );
}

export function CalculatorScreen(): ReactElement {
  const { postingId = "" } = useLocalSearchParams<{ postingId?: string }>();
  const { t } = useWords();
  const catalogue = useCatalogue();
  const { data } = catalogue;
  if (data)
    return (
      <CalculatorForm
        key={`${postingId} ${data.byId.has(postingId)}`}
        catalogue={data}
        postingId={postingId}
        query={catalogue}
      />
    );
  return (
    <StackPage title={t("calculator.title")}>
      <Scroller>
        <Waiting query={catalogue} cards={2} />
      </Scroller>
    </StackPage>
  );
}
