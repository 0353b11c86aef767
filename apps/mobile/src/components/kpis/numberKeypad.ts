import { Platform, type TextInputProps } from "react-native";

/** The decimal pad of iOS and its Safari has no minus and no Return. */
export const numberKeypad = {
  keyboardType: Platform.select({
    ios: "numbers-and-punctuation",
    android: "numeric",
  } as const),
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  selectTextOnFocus: true,
} satisfies TextInputProps;
