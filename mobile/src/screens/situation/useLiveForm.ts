import { GROUPS, type FieldProblem, type Situation, type SituationFields } from "@destinos/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useEffect, useRef, useState } from "react";
import { get, useForm, type DefaultValues, type FieldErrors, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useDebounced } from "@/hooks/useDebounced";

/** By field name, such as "triennia.A1". */
export type Problems = Partial<Record<string, FieldProblem>>;

/** A form as it stood when typing last paused. */
export interface Reading<Fields, Values> {
  fields: Fields;
  /** Null while a field is wrong or missing. */
  values: Values | null;
  problems: Problems;
}

export interface LiveForm<Fields extends SituationFields, Values> {
  form: UseFormReturn<Fields, unknown, Values>;
  reading: Reading<Fields, Values>;
  /** Reads the form without waiting for a pause. */
  read(): Promise<Values | null>;
}

const TRIENNIA_FIELDS = GROUPS.map((group) => `triennia.${group}`);

export function situationFields({ group, triennia, scheme, children, movers }: Situation): SituationFields {
  const counts = GROUPS.map((name) => [name, `${triennia[name] || ""}`]);
  return {
    group: group ?? "",
    triennia: Object.fromEntries(counts),
    scheme,
    children: `${children || ""}`,
    movers: movers > 1 ? `${movers}` : "",
  };
}

/** Too many triennia in all is shown at the one that was just edited, or else at the last that is filled. */
function problemsIn(errors: FieldErrors, fields: SituationFields, edited: string | undefined): Problems {
  const problems: Problems = {};
  for (const name of [...Object.keys(fields), ...TRIENNIA_FIELDS])
    problems[name] = (get(errors, name) as { message?: FieldProblem } | undefined)?.message;
  const filled = TRIENNIA_FIELDS.filter((name) => get(fields, name));
  const blamed = filled.find((name) => name === edited) ?? filled.at(-1);
  if (problems.triennia && blamed) problems[blamed] = problems.triennia;
  return problems;
}

/** A form that is validated as a whole each time typing pauses. Its schema includes the user's situation. */
export function useLiveForm<Fields extends SituationFields, Values>(
  schema: z.ZodType<Values, Fields>,
  initialFields: () => Fields,
): LiveForm<Fields, Values> {
  const [reading, setReading] = useState<Reading<Fields, Values>>(() => {
    const fields = initialFields();
    return { fields, values: schema.safeParse(fields).data ?? null, problems: {} };
  });
  const form = useForm<Fields, unknown, Values>({
    defaultValues: reading.fields as DefaultValues<Fields>,
    resolver: zodResolver(schema),
    reValidateMode: "onSubmit",
    shouldFocusError: false,
  });
  const { getValues, handleSubmit, subscribe } = form;
  const editedTriennia = useRef<string>(undefined);

  const read = useCallback(async () => {
    const fields = { ...getValues(), triennia: { ...getValues().triennia } };
    const next: Reading<Fields, Values> = { fields, values: null, problems: {} };
    await handleSubmit(
      (values) => void (next.values = values),
      (errors) => void (next.problems = problemsIn(errors, fields, editedTriennia.current)),
    )();
    setReading(next);
    return next.values;
  }, [getValues, handleSubmit]);

  const readLater = useDebounced(read);
  useEffect(() => {
    // The first fields may come from a link, with mistakes to show.
    readLater();
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        if (name?.startsWith("triennia.")) editedTriennia.current = name;
        readLater();
      },
    });
  }, [subscribe, readLater]);

  return { form, reading, read };
}
