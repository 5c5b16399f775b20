// The fields that "my situation" and the calculator share. They read their form from `FormProvider`.
import { GROUPS, PENSION_SCHEMES, type Group, type SalaryFields } from "@destinos/core";
import { Children, useState, type ReactElement, type ReactNode } from "react";
import { useController, useFormContext, type Path } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { Button } from "@/components/base/Button";
import { Field, Labelled } from "@/components/form/Field";
import { Segments } from "@/components/form/Segments";
import { useWords } from "@/hooks/useWords";
import { space } from "@/theme";
import type { Problems } from "./useLiveForm";

interface NumberProps extends TextInputProps {
  name: Path<SalaryFields>;
  problems: Problems;
  label: string;
  note?: string | false;
  whole?: boolean;
}

export function NumberField({ problems, whole, ...rest }: NumberProps): ReactElement {
  const { t } = useWords();
  const problem = problems[rest.name];
  return (
    <Field
      {...rest}
      control={useFormContext<SalaryFields>().control}
      inputMode={whole ? "numeric" : "decimal"}
      maxLength={12}
      error={problem && t(`calculator.errors.${problem}`)}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  half: { flexBasis: "40%", flexGrow: 1 },
});

/** Short fields, two to a row. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
    </View>
  );
}

export function GroupInput({ error, note }: { error?: string; note?: string | false }): ReactElement {
  const { t } = useWords();
  const { field } = useController<SalaryFields, "group">({ name: "group" });
  return (
    <Labelled label={t("postings.group")} error={error} note={note}>
      <Segments
        label={t("postings.group")}
        options={GROUPS.map((value) => ({ value, label: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

export function TrienniaInputs({
  counts,
  problems,
  before,
}: {
  counts: SalaryFields["triennia"];
  /** A field that shares the first row. */
  before?: ReactElement;
  problems: Problems;
}): ReactElement {
  const { t } = useWords();
  const group = useController<SalaryFields, "group">({ name: "group" }).field.value;
  // Triennia that count are always on screen, and a field stays there once it has been emptied.
  const [opened, setOpened] = useState<readonly Group[]>([]);
  const wanted = GROUPS.filter((name) => opened.includes(name) || counts[name]);
  if (wanted.length > opened.length) setOpened(wanted);
  const shown = [...GROUPS.filter((name) => name === group), ...wanted.filter((name) => name !== group)];
  return (
    <>
      <SideBySide>
        {before}
        {shown.map((name) => (
          <NumberField
            key={name}
            whole
            name={`triennia.${name}`}
            problems={problems}
            label={t("situation.triennia", { group: name })}
            placeholder="0"
          />
        ))}
      </SideBySide>
      {shown.length > 0 && shown.length < GROUPS.length && (
        <Button
          kind="plain"
          icon="add"
          label={t("situation.otherTriennia")}
          onPress={() => setOpened(GROUPS)}
        />
      )}
    </>
  );
}

export function SchemeAndFamilyInputs({ problems }: { problems: Problems }): ReactElement {
  const { t } = useWords();
  const { field } = useController<SalaryFields, "scheme">({ name: "scheme" });
  const scheme = PENSION_SCHEMES.find((name) => name === field.value);
  return (
    <>
      <Labelled
        label={t("situation.scheme")}
        note={scheme && t(`situation.schemeNotes.${scheme}`)}
        error={problems.scheme && t("calculator.errors.scheme")}
      >
        <Segments
          label={t("situation.scheme")}
          options={PENSION_SCHEMES.map((value) => ({ value, label: t(`situation.schemes.${value}`) }))}
          value={scheme}
          onChange={field.onChange}
        />
      </Labelled>
      <SideBySide>
        <NumberField
          whole
          name="children"
          problems={problems}
          label={t("situation.children")}
          note={t("situation.childrenNote")}
          placeholder="0"
        />
        <NumberField
          whole
          name="movers"
          problems={problems}
          label={t("situation.movers")}
          note={t("situation.moversNote")}
          placeholder="1"
        />
      </SideBySide>
    </>
  );
}
