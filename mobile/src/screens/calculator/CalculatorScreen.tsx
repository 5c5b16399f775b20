import type { Posting } from "@destinos/core";
import { useLocalSearchParams } from "expo-router";
import { memo, useDeferredValue, useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { Fact, HeroCard } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Scroller, StackPage } from "@/components/layout/Page";
import { Freshness, Waiting, type QueryState } from "@/components/layout/QueryStates";
import { MultiplierRange } from "@/components/pay/MultiplierRange";
import {
  allowanceNote,
  amountText,
  netLabel,
  sampleMultipliersText,
  sampleNetsText,
  tableNote,
} from "@/components/pay/payWords";
import { useCatalogue, type IndexedCatalogue } from "@/hooks/useCatalogue";
import { useWords } from "@/hooks/useWords";
import { size } from "@/theme";
import { tidyAddress, type Address } from "./address";
import { Breakdown } from "./Breakdown";
import { IndemnityInputs, PersonInputs, PostInputs } from "./SalaryInputs";
import { useCalculator, type Calculation, type Calculator } from "./useCalculator";

const BelowTheNet = memo(function BelowTheNet({
  form,
  calculation,
  onPosting,
}: {
  form: Calculator["form"];
  calculation: Calculation;
  onPosting(posting: Posting): void;
}): ReactElement {
  const { t } = useWords();
  const { result, table } = calculation;
  const labelled = typeof result === "string" ? null : result;
  return (
    <FormProvider {...form}>
      <PostInputs calculation={calculation} onPosting={onPosting} />
      <IndemnityInputs calculation={calculation} />
      {table && labelled?.beforeIndemnity && <MultiplierRange table={table} input={labelled.input} />}
      <PersonInputs calculation={calculation} />
      {table && labelled && <Breakdown labelled={labelled} table={table} />}
      <Txt ink="muted">{t("calculator.disclaimer")}</Txt>
    </FormProvider>
  );
});

function CalculatorForm({
  catalogue,
  address,
  query,
}: {
  catalogue: IndexedCatalogue;
  address: Address;
  query: QueryState;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { form, calculation, choosePosting } = useCalculator(catalogue, address);
  // The net is drawn first, and the rest when typing leaves time for it.
  const unhurried = useDeferredValue(calculation);
  const [scrolled, setScrolled] = useState(false);
  const { result, table } = calculation;
  const labelled = typeof result === "string" ? null : result;
  const net = {
    label: netLabel(words, labelled),
    value: typeof result === "string" ? t(`calculator.${result}`) : amountText(words, result.estimate.net),
  };

  return (
    <StackPage
      title={t("calculator.title")}
      foot={scrolled && <Fact {...net} note={labelled?.withoutAllowance && t("pay.withoutAllowance")} />}
    >
      <Scroller
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > size.control * 2)}
      >
        <Freshness query={query} />
        <HeroCard
          {...net}
          quiet={!labelled}
          notes={[
            table &&
              labelled?.beforeIndemnity &&
              t("pay.couldBe", {
                multipliers: sampleMultipliersText(words),
                nets: sampleNetsText(words, table, labelled.input),
              }),
            table && tableNote(words, table),
            labelled && allowanceNote(words, labelled),
          ]}
        />
        <BelowTheNet form={form} calculation={unhurried} onPosting={choosePosting} />
      </Scroller>
    </StackPage>
  );
}

export function CalculatorScreen(): ReactElement {
  const address = tidyAddress(useLocalSearchParams());
  const { t } = useWords();
  const catalogue = useCatalogue();
  const { data } = catalogue;
  // A link may name a posting that the saved catalogue lacks. The form starts again when it arrives.
  const awaitsPosting = Boolean(address.postingId && !data?.search.posting(address.postingId));
  if (data)
    return <CalculatorForm key={`${awaitsPosting}`} catalogue={data} address={address} query={catalogue} />;
  return (
    <StackPage title={t("calculator.title")}>
      <Scroller>
        <Waiting query={catalogue} cards={2} />
      </Scroller>
    </StackPage>
  );
}
