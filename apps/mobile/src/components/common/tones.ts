/** Amber, red and green mean status only, and always come with a word. */
export type StatusTone = "muted" | "accent" | "amber" | "red" | "green";
export type TextTone = StatusTone | "ink" | "background";

export const textClasses: Record<TextTone, string> = {
  ink: "text-ink",
  background: "text-background",
  muted: "text-muted",
  accent: "text-accent",
  amber: "text-amber",
  red: "text-red",
  green: "text-green",
};

export const tintClasses: Record<StatusTone, string> = {
  muted: "bg-sunken",
  accent: "bg-accent-tint",
  amber: "bg-amber-tint",
  red: "bg-red-tint",
  green: "bg-green-tint",
};
