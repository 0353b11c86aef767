/** The body of a note that failed to decrypt. Nobody can type it: cleaning text removes this character. */
export const UNREADABLE_BODY = "\u2060";
