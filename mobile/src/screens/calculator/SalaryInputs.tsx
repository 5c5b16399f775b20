import { GROUPS, LEVEL_INTERVALS, MAX_LEVEL, MIN_LEVEL, type SalaryFields } from "@destinos/core";
import { useState, type ReactElement } from "react";
import type { Path } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Field, Labelled } from "@/components/form/Field";
import { Segments } from "@/components/form/Segments";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { PostingPicker } from "./PostingPicker";
import type { Calculator } from "./useCalculator";

interface NumberProps {
  calculator: Calculator;
  name: Path<SalaryFields>;
  label: string;
  placeholder: string;
  note?: string | false;
  whole?: boolean;
}

export function NumberField({
  calculator: { control, problems },
  whole,
  ...rest
}: NumberProps): ReactElement {
  const { t } = useWords();
  const problem = problems[rest.name];
  return (
    <Field
      {...rest}
      control={control}
      inputMode={whole ? "numeric" : "decimal"}
      maxLength={12}
      error={problem && t(`calculator.errors.${problem}`)}
    />
  );
}

export function SalaryInputs({ calculator }: { calculator: Calculator }): ReactElement {
  const { t } = useWords();
  const { fields, posting } = calculator;
  const { group } = fields;
  // Triennia that count are always on screen, whichever group they belong to.
  const [expanded, setExpanded] = useState(false);
  const [touched, setTouched] = useState(() => GROUPS.filter((name) => fields.triennia?.[name]));
  const others = GROUPS.filter(
    (name) => name !== group && (expanded || touched.includes(name) || fields.triennia?.[name]),
  );

  const interval = group && LEVEL_INTERVALS[group];
  const level = Number(fields.level);
  const unusual = interval && level > 0 && (level < interval.min || level > interval.max);
  const closed = group && posting && posting.groups.length > 0 && !posting.groups.includes(group);
  const trienniaField = (name: (typeof GROUPS)[number]): ReactElement => (
    <NumberField
      key={name}
      whole
      calculator={calculator}
      name={`triennia.${name}`}
      label={t("calculator.triennia", { group: name })}
      placeholder="0"
    />
  );

  return (
    <>
      <PostingPicker posting={posting} onChange={calculator.choosePosting} />
      <Labelled
        label={t("postings.group")}
        note={closed && t("calculator.groupNote", { groups: posting.groups.join("/") })}
      >
        <Segments
          label={t("postings.group")}
          options={GROUPS.map((value) => ({ value, label: value }))}
          value={group}
          onChange={(chosen) => {
            setTouched(GROUPS.filter((name) => fields.triennia?.[name]));
            calculator.chooseGroup(chosen);
          }}
        />
      </Labelled>
      <View style={layout.columns}>
        <View style={layout.fill}>
          <NumberField
            whole
            calculator={calculator}
            name="level"
            label={t("postings.level")}
            placeholder={`${MIN_LEVEL}–${MAX_LEVEL}`}
            note={unusual && t("calculator.levelNote", { group, ...interval })}
          />
        </View>
        {group && <View style={layout.fill}>{trienniaField(group)}</View>}
      </View>
      {others.map(trienniaField)}
      {!expanded && (
        <Button
          kind="plain"
          icon="add"
          label={t("calculator.otherTriennia")}
          onPress={() => setExpanded(true)}
        />
      )}
      {typeof posting?.specificAllowanceEur !== "number" && (
        <NumberField
          calculator={calculator}
          name="allowance"
          label={t("calculator.allowanceInput")}
          placeholder={t("calculator.optional")}
        />
      )}
      {typeof posting?.abroadModuleEur !== "number" && (
        <NumberField
          calculator={calculator}
          name="module"
          label={t("calculator.moduleInput")}
          placeholder={t("calculator.optional")}
        />
      )}
    </>
  );
}
