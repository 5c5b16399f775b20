import {
  groupPaidAt,
  GROUPS,
  labelledEstimate,
  salaryFormSchema,
  situationSchema,
  typedIndemnityOf,
  type LabelledEstimate,
  type Posting,
  type SalaryTable,
  type Situation,
} from "@destinos/core";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { z } from "zod";
import type { OwnPay } from "@/application/ownPay";
import type { IndexedCatalogue } from "@/hooks/useCatalogue";
import { useAddress } from "@/hooks/useAddress";
import { useDebounced } from "@/hooks/useDebounced";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { useLiveForm, type LiveForm, type Problems } from "../situation/useLiveForm";
import {
  addressOf,
  describesSomeone,
  fieldsFrom,
  postingFields,
  type Address,
  type CalculatorFields,
} from "./address";

const schema = salaryFormSchema.extend({ postingId: z.string() });
type Form = LiveForm<CalculatorFields, z.output<typeof schema>>;

/** Everything is as it stood when typing last paused. */
export interface Calculation {
  fields: CalculatorFields;
  problems: Problems;
  table: SalaryTable | null;
  posting: Posting | undefined;
  /** The person in the form, while it is valid. */
  situation: Situation | null;
  result: LabelledEstimate | "incomplete" | "invalid" | "noFigure";
}

export interface Calculator {
  form: Form["form"];
  calculation: Calculation;
  choosePosting(posting: Posting): void;
}

function calculate({ fields, values, problems }: Form["reading"], catalogue: IndexedCatalogue): Calculation {
  const table = catalogue.salaryTable;
  const posting = catalogue.search.posting(fields.postingId);
  // A field that is still blank is not a mistake.
  const mistakes = { ...problems, group: undefined, level: fields.level ? problems.level : undefined };
  const unfinished = Object.values(mistakes).some(Boolean) ? "invalid" : "incomplete";
  return {
    fields,
    problems: mistakes,
    table,
    posting,
    situation: values && situationSchema.parse(values),
    result: values ? ((table && labelledEstimate(table, values, posting)) ?? "noFigure") : unfinished,
  };
}

/** Keeps the address and the form in step. Gives the function that writes the form into the address. */
function useFormAddress(address: Address, onLinkOpened: () => void): (fields: CalculatorFields) => void {
  const write = useAddress(address, onLinkOpened);
  // Writing it renders the navigator again, so that waits until the new figure has been drawn.
  return useDebounced(useCallback((fields: CalculatorFields) => write(addressOf(fields)), [write]));
}

/** Keeps the indemnity that the user typed for the posting's country, or forgets the one that they emptied. */
function withIndemnity({ indemnities }: OwnPay, { fields, posting, result }: Calculation): Partial<OwnPay> {
  if (!posting || typeof result === "string") return {};
  const typed = (fields.multiplier + fields.module).trim() ? typedIndemnityOf(posting.id, result) : undefined;
  return { indemnities: { ...indemnities, [posting.countryId]: typed } };
}

export function useCalculator(catalogue: IndexedCatalogue, address: Address): Calculator {
  const { ownPay } = useServices();
  const { language } = useWords();
  const linked = catalogue.search.posting(address.postingId ?? "");
  const linkedFields = (): CalculatorFields => fieldsFrom(address, linked, ownPay.getState(), language);
  const { form, reading, read } = useLiveForm(schema, linkedFields);
  const calculation = useMemo(() => calculate(reading, catalogue), [reading, catalogue]);

  // Only what the user changes is remembered, and never what a link or a posting filled in.
  const edited = useRef(new Set<string>());
  // A first-time user is describing themselves. After that, or under someone's link, they are trying things out.
  const learning = useRef(!ownPay.getState().situation.group && !describesSomeone(address));

  const showAddress = useFormAddress(address, () => {
    edited.current.clear();
    learning.current = false;
    form.reset(linkedFields());
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (!name || type !== "change") return;
          edited.current.add(name.replace(/\..*/, ""));
          if (name === "multiplier") form.setValue("module", "");
          if (name === "module") form.setValue("multiplier", "");
        },
      }),
    [form],
  );

  useEffect(() => {
    const names = edited.current;
    const { situation, fields } = calculation;
    if (names.size > 0) showAddress(fields);
    if (situation && learning.current && Object.keys(situation).some((name) => names.has(name)))
      void ownPay.setState({ situation });
    if (names.has("multiplier") || names.has("module"))
      void ownPay.setState((state) => withIndemnity(state, calculation));
  }, [calculation, ownPay, showAddress]);

  const choosePosting = useCallback(
    (posting: Posting) => {
      const fields = form.getValues();
      const shown = GROUPS.find((name) => name === fields.group) ?? null;
      const own = ownPay.getState().situation.group;
      const group = posting.groups.find((name) => name === shown) ?? groupPaidAt(posting, own ?? shown) ?? "";
      // A group that the post imposes is not the user's.
      if (own && group !== own) learning.current = false;
      edited.current = new Set(["postingId"]);
      form.reset({ ...fields, ...postingFields(posting, ownPay.getState(), language), group });
      void read();
    },
    [form, read, ownPay, language],
  );

  return { form, calculation, choosePosting };
}
