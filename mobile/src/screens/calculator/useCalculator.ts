import {
  estimateSalary,
  GROUPS,
  salaryFormSchema,
  toCents,
  type Group,
  type Posting,
  type SalaryEstimate,
  type SalaryFields,
} from "@destinos/core";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import type { IndexedCatalogue } from "@/hooks/useCatalogue";
import { useDebounced } from "@/hooks/useDebounced";
import { useServices } from "@/hooks/useServices";

export type CalculatorProblem = "level" | "triennia" | "trienniaTotal" | "amount" | "rate";

export interface Calculator {
  control: Control<SalaryFields>;
  /** The fields, once typing has paused. */
  fields: Partial<SalaryFields>;
  posting: Posting | undefined;
  choosePosting(posting: Posting): void;
  chooseGroup(group: Group): void;
  /** By field name, such as "triennia.A1". */
  problems: Partial<Record<string, CalculatorProblem>>;
  result: SalaryEstimate | "incomplete" | "invalid" | "noFigure";
}

/** The user's own group, unless the post is not open to it. */
function prefilled(
  posting: Posting | undefined,
  own: Group | null,
): Pick<Partial<SalaryFields>, "group" | "level" | "allowance" | "module"> {
  const groups = posting?.groups ?? [];
  const group = own && (groups.length === 0 || groups.includes(own)) ? own : groups[0];
  return { group, level: `${posting?.level ?? ""}`, allowance: "", module: "" };
}

export function useCalculator({ salaryTable: table, byId }: IndexedCatalogue, initialId: string): Calculator {
  const { preferences } = useServices();
  const [postingId, setPostingId] = useState(initialId);
  const posting = byId.get(postingId);
  const [fields, setFields] = useState<Partial<SalaryFields>>(() => {
    const { group, triennia } = preferences.get();
    const counts = Object.fromEntries(
      GROUPS.map((name) => [name, `${triennia[name] || ""}`]),
    ) as SalaryFields["triennia"];
    return {
      ...prefilled(posting, group),
      triennia: counts,
      irpfRate: "",
      socialRate: "",
      scheme: "general",
      children: "",
      movers: "",
      multiplier: "",
    };
  });
  const { control, subscribe, getValues, setValue, reset } = useForm<SalaryFields>({ defaultValues: fields });
  const settle = useCallback(
    () => setFields({ ...getValues(), triennia: { ...getValues("triennia") } }),
    [getValues],
  );

  const settleLater = useDebounced(settle);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: settleLater }),
    [subscribe, settleLater],
  );

  const parsed = useMemo(() => salaryFormSchema.safeParse(fields), [fields]);
  useEffect(() => {
    const { triennia } = parsed.data ?? {};
    if (triennia && GROUPS.some((name) => triennia[name] !== (preferences.get().triennia[name] ?? 0)))
      preferences.update({ triennia });
  }, [preferences, parsed]);

  // A field that is still blank is not a mistake.
  const mistakes = (parsed.error?.issues ?? []).filter(
    ({ path: [name] }) => name !== "group" && (name !== "level" || fields.level),
  );
  const published = (euros: number | null | undefined): number | null =>
    typeof euros === "number" ? toCents(euros) : null;
  const input = parsed.data && {
    ...parsed.data,
    allowance: published(posting?.specificAllowanceEur) ?? parsed.data.allowance,
    module: published(posting?.abroadModuleEur) ?? parsed.data.module,
  };

  return {
    control,
    fields,
    posting,
    choosePosting(chosen) {
      setPostingId(chosen.id);
      reset({ ...getValues(), ...prefilled(chosen, preferences.get().group) });
      settle();
    },
    chooseGroup(group) {
      setValue("group", group);
      preferences.update({ group });
      settle();
    },
    problems: Object.fromEntries(
      mistakes.map(({ path, message }) => [path.join("."), message as CalculatorProblem]),
    ),
    result: input
      ? ((table && estimateSalary(table, input)) ?? "noFigure")
      : mistakes.length > 0
        ? "invalid"
        : "incomplete",
  };
}
