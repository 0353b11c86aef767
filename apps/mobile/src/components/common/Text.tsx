import { clsx } from "clsx";
import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from "react-native";

import { type TextTone, textClasses } from "./tones";

const variants = {
  hero: "text-[56px]/[60px] font-bold tracking-[-1.5px]",
  title:
    "text-[1.75rem]/[2.125rem] font-bold tracking-[-0.6px] web:text-[length:min(1.75rem,39px)] web:leading-[1.215]",
  heading: "text-[1.1875rem]/[1.5rem] font-bold tracking-[-0.2px]",
  lead: "text-[1.0625rem]/[1.5rem]",
  strong: "text-[0.9375rem]/[1.3125rem] font-semibold",
  body: "text-[0.9375rem]/[1.3125rem]",
  label: "text-[0.8125rem]/[1.125rem] font-semibold",
  caption: "text-[0.8125rem]/[1.125rem]",
  tag: "text-[0.75rem]/[1rem] font-semibold",
} as const;

// As in the systems' own apps, what is large already grows less, so that a word still fits a line.
const mostGrowth: Record<string, number> = { hero: 1.2, title: 1.4 };

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

type Props = TextProps & {
  variant?: keyof typeof variants;
  tone?: TextTone;
  /** Digits of equal width, for times and values. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = "body",
  tone = "ink",
  tabular,
  level,
  className,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      className={clsx(variants[variant], textClasses[tone], className)}
      style={tabular ? [TABULAR, style] : style}
      maxFontSizeMultiplier={mostGrowth[variant]}
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
    />
  );
}
