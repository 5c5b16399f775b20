import { useState, type ReactElement, type ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import { useWords } from "@/hooks/useWords";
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
  // The outline thickens the border without moving the text.
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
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
  const { t } = useWords();
  const [focused, setFocused] = useState(false);
  const numberPad = /numeric|decimal|number/.test(rest.inputMode ?? rest.keyboardType ?? "");
  const disabled = rest.editable === false;
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      aria-disabled={disabled}
      // An iPhone's number pad has no return key. These put a Done button above it.
      {...(numberPad && { enterKeyHint: "done", inputAccessoryViewButtonLabel: t("common.done") })}
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        rest.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        rest.onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        rest.multiline && styles.area,
        focused && styles.focused,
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
