import { clsx } from "clsx";
import { type ReactNode, type Ref, useId, useState } from "react";
import {
  Platform,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
  View,
} from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  labelInside?: boolean;
  /** Without a box of its own, for a field that is part of a row. */
  bare?: boolean;
  /** Keeps the line breaks of a paste, while Return still submits. */
  takesLists?: boolean;
  hint?: string;
  /** A rule's code or a finished sentence. */
  error?: string;
  /** Marks a field whose error is shown elsewhere. */
  "aria-invalid"?: boolean;
  trailing?: ReactNode;
  inputClassName?: string;
  /** Return, which keeps the focus. On a phone a multi-line field takes a new line instead. */
  onSubmit?(): unknown;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  labelInside,
  bare,
  takesLists,
  multiline = takesLists,
  hint,
  error,
  trailing,
  className,
  inputClassName,
  onSubmit,
  onFocus,
  onBlur,
  onKeyPress,
  selectTextOnFocus,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  function handleKey(event: TextInputKeyPressEvent): void {
    onKeyPress?.(event);
    if (onSubmit && multiline && isPlainEnter(event)) {
      event.preventDefault();
      onSubmit();
    }
  }

  return (
    <View className={className}>
      {!labelInside && (
        <Text aria-hidden variant="label" tone="muted" className="pb-1.5">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          "flex-row items-center",
          !bare && "rounded-[14px] border bg-card",
          error || props["aria-invalid"]
            ? "border-red"
            : focused
              ? "border-accent"
              : "border-edge",
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={hint}
          {...((error || hint) && { "aria-describedby": noteId })}
          placeholder={labelInside ? label : undefined}
          placeholderTextColor={colors.muted}
          // Under 16 px, Safari zooms in on the focused field.
          className={clsx(
            "max-h-40 min-h-[46px] w-0 grow py-3 text-[1rem] text-ink",
            bare ? "px-0" : "px-3.5",
            inputClassName,
          )}
          blurOnSubmit={onSubmit ? false : undefined}
          multiline={multiline}
          // Android would centre the first line in a tall field.
          textAlignVertical={multiline ? "top" : undefined}
          submitBehavior={takesLists ? "submit" : undefined}
          {...(takesLists && Platform.OS === "web" && { rows: 1 })}
          onSubmitEditing={() => (takesLists || !multiline) && onSubmit?.()}
          onKeyPress={handleKey}
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== "web"}
          onFocus={(event) => {
            setFocused(true);
            if (selectTextOnFocus && Platform.OS === "web") {
              selectInBrowser(event.target as unknown as HTMLInputElement);
            }
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError id={noteId} error={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="muted" className="pt-1.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

// React Native Web selects only a moment later, and so swallows what was typed by then.
function selectInBrowser(input: HTMLInputElement): void {
  const { value } = input;
  input.select();
  // Safari drops a selection that was made during the focus event.
  setTimeout(() => {
    if (input.value === value && document.activeElement === input)
      input.select();
  });
}

// Enter also confirms a word in an input method; Safari marks that only by key code 229.
function isPlainEnter(event: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== "web" || event.isDefaultPrevented()) return false;
  const { key, shiftKey, isComposing, keyCode } =
    event.nativeEvent as KeyboardEvent;
  return key === "Enter" && !shiftKey && !isComposing && keyCode !== 229;
}
