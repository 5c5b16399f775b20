import { localEmailSchema } from "@destinos/core";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/base/Button";
import { Block } from "@/components/base/Card";
import { Field } from "@/components/form/Field";
import { useLocalWords } from "./words";

const formSchema = z.object({ email: localEmailSchema });

export function SignInForm({ busy, onToken }: { busy: boolean; onToken(email: string): void }): ReactElement {
  const words = useLocalWords().signIn;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "" },
  });
  const submit = (): void => void handleSubmit(({ email }) => onToken(email))();
  return (
    <Block title={words.title}>
      <Field
        control={control}
        name="email"
        label={words.email}
        note={words.note}
        error={formState.errors.email && words.badEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={words.submit} busy={busy} onPress={submit} />
    </Block>
  );
}
