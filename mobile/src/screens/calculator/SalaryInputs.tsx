import {
  currentAllowance,
  groupMayApply,
  GROUPS,
  isSameSituation,
  LEVEL_INTERVALS,
  MAX_LEVEL,
  MIN_LEVEL,
  toEuros,
  type Posting,
} from "@destinos/core";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/base/Button";
import { Heading } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { amountText, multiplierText } from "@/components/pay/payWords";
import { useSituation } from "@/hooks/useOwnPay";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { space } from "@/theme";
import {
  GroupInput,
  NumberField,
  SchemeAndFamilyInputs,
  SideBySide,
  TrienniaInputs,
} from "../situation/SituationInputs";
import { PostingPicker } from "./PostingPicker";
import type { Calculation } from "./useCalculator";

interface Props {
  calculation: Calculation;
}

const styles = StyleSheet.create({ group: { gap: space.gap, marginTop: space.small } });

function FieldGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

export function PostInputs({
  calculation: { fields, problems, posting, table },
  onPosting,
}: Props & { onPosting(posting: Posting): void }): ReactElement {
  const { t, number } = useWords();
  const group = GROUPS.find((name) => name === fields.group);
  const interval = group && LEVEL_INTERVALS[group];
  const level = Number(fields.level);
  const unusual = interval && level > 0 && (level < interval.min || level > interval.max);
  const closed = group && posting && posting.groups.length > 0 && !posting.groups.includes(group);
  const published = posting && table && currentAllowance(table, posting);
  return (
    <>
      <PostingPicker
        posting={posting}
        error={fields.postingId && !posting ? t("calculator.unknownPosting") : undefined}
        onChange={onPosting}
      />
      <GroupInput note={closed && t("calculator.groupNote", { groups: posting.groups.join("/") })} />
      <TrienniaInputs
        counts={fields.triennia}
        problems={problems}
        before={
          <NumberField
            whole
            name="level"
            problems={problems}
            label={t("postings.level")}
            placeholder={`${MIN_LEVEL}–${MAX_LEVEL}`}
            note={unusual && t("calculator.levelNote", { group, ...interval })}
          />
        }
      />
      <NumberField
        name="allowance"
        problems={problems}
        label={t("calculator.allowanceInput")}
        placeholder={published ? number(toEuros(published.cents), 2) : t("calculator.optional")}
      />
    </>
  );
}

/** The multiplier and the amount are one figure. The one that is empty shows what the other comes to. */
export function IndemnityInputs({ calculation: { problems, posting, result } }: Props): ReactElement {
  const words = useWords();
  const { t, number, country } = words;
  const { module = null, multiplier = null } = typeof result === "string" ? {} : result.estimate;
  const known = module !== null && multiplier !== null;
  return (
    <FieldGroup title={t("calculator.parts.module")}>
      <SideBySide>
        <NumberField
          name="multiplier"
          problems={problems}
          label={t("calculator.multiplierInput")}
          placeholder={known ? multiplierText(words, multiplier) : t("calculator.optional")}
        />
        <NumberField
          name="module"
          problems={problems}
          label={t("calculator.moduleInput")}
          placeholder={known ? number(toEuros(module), 2) : t("calculator.optional")}
        />
      </SideBySide>
      {known && (
        <Txt kind="label" ink="accent">
          {t("calculator.equivalence", {
            multiplier: multiplierText(words, multiplier),
            amount: amountText(words, module),
          })}
        </Txt>
      )}
      <Txt kind="caption" ink="muted">
        {t("calculator.indemnityNote")}
        {posting && ` ${t("calculator.remembered", { country: country(posting) })}`}
      </Txt>
    </FieldGroup>
  );
}

export function PersonInputs({ calculation }: Props): ReactElement {
  const { fields, problems, posting } = calculation;
  const { t } = useWords();
  const { ownPay } = useServices();
  const saved = useSituation();
  // A group that the post imposes is not the user's.
  const imposed =
    posting &&
    groupMayApply(posting, saved.group) === false &&
    posting.groups.some((name) => name === fields.group);
  const situation = calculation.situation && {
    ...calculation.situation,
    ...(imposed && { group: saved.group }),
  };
  const [askedForRates, setAskedForRates] = useState(false);
  if (!askedForRates && (fields.irpfRate || fields.socialRate)) setAskedForRates(true);
  const rate = { problems, placeholder: t("calculator.optional") };
  return (
    <FieldGroup title={t("calculator.you")}>
      <SchemeAndFamilyInputs problems={problems} />
      {askedForRates ? (
        <>
          <NumberField {...rate} name="irpfRate" label={t("calculator.irpfInput")} />
          <NumberField {...rate} name="socialRate" label={t("calculator.socialInput")} />
        </>
      ) : (
        <Button
          kind="plain"
          icon="options-outline"
          label={t("calculator.ownRates")}
          onPress={() => setAskedForRates(true)}
        />
      )}
      {situation && !isSameSituation(situation, saved) && (
        <Button
          kind="outline"
          icon="person-outline"
          label={t("calculator.keepSituation")}
          onPress={() => void ownPay.setState({ situation })}
        />
      )}
    </FieldGroup>
  );
}
