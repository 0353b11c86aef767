import { cleanLine } from "../text/cleanText";

// Characters take up to four bytes, and file systems allow 255.
const LONGEST_STEM = 60;
// What file systems or file URLs reserve, and marks that would reverse the extension.
const RESERVED = /[\\/:*?"<>|%#^[\]\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /\.\w{1,12}$/;

function stemFor(title: string): string {
  const stem = [...cleanLine(title.replace(RESERVED, " "))]
    .slice(0, LONGEST_STEM)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "");
  return stem || "Minutewell";
}

/** A name that every system accepts, from a title that a user wrote. */
export function fileNameFor(title: string, extension: string): string {
  return `${stemFor(title)}.${extension}`;
}

/** The same for a name that has its extension already, or none. */
export function safeFileName(name: string): string {
  const extension = EXTENSION.exec(name)?.[0] ?? "";
  return stemFor(withoutExtension(name)) + extension;
}

export function withoutExtension(name: string): string {
  return name.replace(EXTENSION, "");
}
