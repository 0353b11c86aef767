import { cleanLine } from "@minutewell/domain/text/cleanText";

const LENGTH = 80;

/** Enough of a note to name its menu and buttons. */
export function excerptOf({ body }: { body: string }): string {
  const start = cleanLine(body.slice(0, LENGTH));
  return body.length > LENGTH ? `${start}…` : start;
}
