import type { ReactElement, ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import { layout, round, size, space, themed, typeScale, usePalette } from "@/theme";
import { Icon, type IconName } from "../base/Icon";
import { Touch } from "../base/Touch";
import { Txt } from "../base/Txt";

const useInputStyles = themed((palette) => ({
  box: {
    minHeight: size.control,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: round.input,
    backgroundColor: palette.surface,
    paddingHorizontal: space.gap,
    paddingVertical: space.tiny,
  },
  text: { fontSize: typeScale.body.fontSize, color: palette.text, minWidth: 0 },
  area: { minHeight: size.area, paddingVertical: space.gap, textAlignVertical: "top" },
  invalid: { borderColor: palette.danger },
  disabled: { backgroundColor: palette.inset, borderColor: palette.border },
}));

interface Labelling {
  label: string;
  error?: string;
  note?: string | false;
}

export function Labelled({
  label,
  error,
  note,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  return (
    <View style={layout.tight}>
      <Txt kind="label" ink="muted">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt role="alert" kind="label" ink="danger">
          {error}
        </Txt>
      ) : note ? (
        <Txt kind="caption" ink="muted">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

export function Input({ style, invalid, ...rest }: TextInputProps & { invalid?: boolean }): ReactElement {
  const styles = useInputStyles();
  const disabled = rest.editable === false;
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      aria-disabled={disabled}
      {...rest}
      style={[
        styles.box,
        styles.text,
        rest.multiline && styles.area,
        invalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

interface FieldProps<Values extends FieldValues> extends Labelling, TextInputProps {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A form's text field: label above, error below. */
export function Field<Values extends FieldValues>({
  control,
  name,
  label,
  error,
  note,
  ...rest
}: FieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Labelled label={label} error={error} note={note}>
      <Input
        {...rest}
        aria-label={label}
        invalid={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Labelled>
  );
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  text,
  icon,
  onPress,
}: {
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}): ReactElement {
  return (
    <Touch aria-label={`${label}: ${text}`} onPress={onPress} style={[useInputStyles().box, layout.row]}>
      <Txt style={layout.fill}>{text}</Txt>
      <Icon name={icon} ink="muted" />
    </Touch>
  );
}
