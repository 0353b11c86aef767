/** `key` as the port reports it, `keys` as printed on the keyboard. */
export const shortcuts = [
  { action: "note", key: "n", keys: ["N"] },
  { action: "decision", key: "d", keys: ["D"] },
  { action: "item", key: "a", keys: ["A"] },
  { action: "add", key: "mod+enter", keys: ["Ctrl / ⌘", "Enter"] },
  { action: "next", key: "arrowright", keys: ["→"] },
  { action: "previous", key: "arrowleft", keys: ["←"] },
  { action: "pause", key: "p", keys: ["P"] },
  { action: "end", key: "e", keys: ["E"] },
  { action: "help", key: "?", keys: ["?"] },
] as const;

export const fieldKeys = [
  { action: "add", keys: ["Enter"] },
  { action: "newLine", keys: ["Shift", "Enter"] },
  { action: "leave", keys: ["Esc"] },
] as const;
