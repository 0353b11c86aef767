import { emailSchema, nameSchema } from "../record/fieldSchemas";
import { cleanText } from "../text/cleanText";
import { foldText } from "../text/foldText";

/** At least one of the two is set. */
export type AddressEntry = { name: string | null; email: string | null };

export type AddressList = {
  entries: AddressEntry[];
  /** What could not be read, as it was typed. */
  invalid: string[];
};

// A quoted name, a separator, or a word. Brackets only ever end a word.
const TOKEN = /["“][^"“”\n]*["”]|[;\n]|, ?|[^\s;,"“”<>()[\]]+/g;
const NO_PART_OF_NAME = /^(?:(?:from|to|b?cc):|and)(?: |$)| ?[-–—:]$/gi;

function isAddress(token: string): boolean {
  return token.includes("@") && !token.includes(" ");
}

function unquote(token: string): string {
  return token.replace(/^["“'](.*)["”']$/, "$1").trim();
}

function nameIn(words: string[]): string {
  return unquote(words.join(" ").replace(NO_PART_OF_NAME, ""));
}

/** Whether a part of the mailbox begins with one of the words, perhaps after the initial. */
function resembles(address: string, words: string[]): boolean {
  const [mailbox = ""] = address.toLowerCase().split("@");
  const name = foldText(words.join(" "));
  const starts = name
    .split(/[ ,-]+/)
    .flatMap((word) => (word ? [word, name[0] + word] : []));
  return mailbox
    .split(/[._-]/)
    .some((part) => starts.some((start) => part.startsWith(start)));
}

/** "Ruiz, Ana" is Ana Ruiz. */
function inSpokenOrder(name: string): string {
  const parts = name.split(",").map((part) => part.trim());
  return parts.length === 2 ? parts.reverse().join(" ") : name;
}

/**
 * Reads names and addresses as people type them, or paste them from a mail
 * program or a spreadsheet. An address that appears twice counts once.
 */
export function parseAddressList(text: string): AddressList {
  const tokens = cleanText(text.normalize("NFKC")).match(TOKEN) ?? [];
  const usesSemicolons = tokens.some((token) => token === ";");
  const entries = new Map<string, AddressEntry>();
  const invalid = new Set<string>();
  // The comma-separated runs of words since the last entry.
  let runs: string[][] = [[]];

  function add(nameText: string | undefined, address?: string): void {
    const name =
      nameSchema.safeParse(inSpokenOrder(nameText ?? "")).data ?? null;
    const bare = address?.replace(/^mailto:|\.$/gi, "");
    const email = emailSchema.safeParse(bare).data ?? null;
    const key = address ? email : name?.toLowerCase();
    if (key) entries.set(key, { name: entries.get(key)?.name ?? name, email });
    else invalid.add(address ?? nameText ?? "");
  }

  function finish(address?: string): void {
    let names = runs.map(nameIn).filter(Boolean);
    runs = [[]];
    const isSurnameFirst =
      names.length === 2 &&
      (usesSemicolons || (address && !names.join("").includes(" ")));
    if (isSurnameFirst) names = [names.join(", ")];
    const owner = address && names.pop();
    for (const name of names) add(name);
    if (address) add(owner, address);
  }

  let lastAddress: string | undefined;
  for (const [place, token] of [...tokens, "\n"].entries()) {
    const word = unquote(token);
    if (/^[;,\n]/.test(token)) {
      // Words after an address are about it, and not the next person's name.
      if (lastAddress) {
        const name = nameIn(runs.flat());
        if (name) add(name, lastAddress);
        runs = [[]];
      } else if (word === ",") runs.push([]);
      else finish();
      lastAddress = undefined;
    } else if (isAddress(word)) {
      // "Ana, ben@example.com" is two people, and "Ana, ana@example.com" one.
      const isListed = tokens[place - 1] === ", ";
      if (isListed && !resembles(word, runs.at(-2) ?? [])) finish();
      finish(word);
      lastAddress = word;
    } else {
      if (word === "and" && runs.flat().length === 0) lastAddress = undefined;
      runs.at(-1)?.push(word);
    }
  }
  return { entries: [...entries.values()], invalid: [...invalid] };
}
