import type { MeetingFormValues } from "@minutewell/domain/meeting/meetingForm";
import { meetingFormSchema } from "@minutewell/domain/meeting/meetingForm";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "../common/TextField";
import type { MeetingControl } from "./useMeetingForm";

type Name = "date" | "start" | "minutes";

type Props<Field extends Name> = TextFieldProps & {
  control: MeetingControl;
  name: Field;
  parse(text: string): MeetingFormValues[Field] | null;
  format(value: MeetingFormValues[Field]): string;
};

/** Takes a value as it is typed, and shows how it was understood once the field is left. */
export function ParsedField<Field extends Name>({
  control,
  name,
  parse,
  format,
  ...props
}: Props<Field>): ReactNode {
  type Value = MeetingFormValues[Field] | null;
  const { field, fieldState } = useController({ control, name: name as Name });
  const value = field.value as Value;
  const [typed, setTyped] = useState<{
    text: string;
    value: Value;
    left?: true;
  }>();
  // A picker may have replaced what was typed.
  const draft = typed?.value === value ? typed : undefined;
  const problem = meetingFormSchema.shape[name].safeParse(value).error;

  return (
    <TextField
      ref={field.ref}
      value={draft?.text ?? (value === null ? "" : format(value))}
      error={
        draft?.left ? problem?.issues[0]?.message : fieldState.error?.message
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={(text) => {
        const parsed = parse(text);
        setTyped({ text, value: parsed });
        field.onChange(parsed);
      }}
      onBlur={() =>
        setTyped(draft && value === null ? { ...draft, left: true } : undefined)
      }
      {...props}
    />
  );
}
