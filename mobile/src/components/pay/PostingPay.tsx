import { groupPaidAt, type Posting } from "@destinos/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useEstimator, useSituation } from "@/hooks/useOwnPay";
import { useWords } from "@/hooks/useWords";
import { Button } from "../base/Button";
import { Card, HeroCard } from "../base/Card";
import { Notice } from "../base/Notice";
import { MultiplierRange } from "./MultiplierRange";
import {
  allowanceNote,
  amountText,
  eligibility,
  multiplierText,
  netLabel,
  situationText,
  tableNote,
} from "./payWords";
import { SituationRow } from "./SituationRow";

export function openCalculator(postingId: string): void {
  router.push({ pathname: "/calculator", params: { postingId } });
}

/** The hero card of a posting: what it would pay this user. */
export function PostingNet({ posting }: { posting: Posting }): ReactElement {
  const words = useWords();
  const { t } = words;
  const catalogue = useCatalogue().data;
  const table = catalogue?.salaryTable;
  const situation = useSituation();
  const labelled = useEstimator()(posting);
  if (!labelled || !table) {
    const lacksOnlyGroup = posting.level !== null && !groupPaidAt(posting, situation.group);
    const reason = lacksOnlyGroup ? "pay.noGroup" : "pay.noEstimate";
    return <HeroCard quiet label={netLabel(words, null)} value={t(catalogue ? reason : "common.loading")} />;
  }

  const { estimate, madrid, input } = labelled;
  return (
    <HeroCard
      label={netLabel(words, labelled)}
      value={amountText(words, estimate.net)}
      notes={[
        estimate.multiplier !== null &&
          t("pay.overMadrid", {
            amount: amountText(words, estimate.net - madrid.net),
            multiplier: multiplierText(words, estimate.multiplier),
          }),
        input.group !== situation.group && situationText(words, { ...situation, group: input.group }),
        tableNote(words, table),
        allowanceNote(words, labelled),
      ]}
    />
  );
}

/** What follows the hero card: the likely range, whether the user may apply, and the way to the calculator. */
export function PostingPay({ posting }: { posting: Posting }): ReactElement {
  const words = useWords();
  const table = useCatalogue().data?.salaryTable;
  const labelled = useEstimator()(posting);
  const eligible = eligibility(words, posting, useSituation().group);
  return (
    <>
      <Button
        icon="calculator-outline"
        label={words.t("posting.estimate")}
        onPress={() => openCalculator(posting.id)}
      />
      {table && labelled?.beforeIndemnity && <MultiplierRange table={table} input={labelled.input} />}
      <Card>
        <SituationRow />
        {eligible && <Notice {...eligible} />}
      </Card>
    </>
  );
}
