/** Each code has its sentence in the `rules` texts. Schemas use codes as their messages. */
export const ruleCodes = [
  "invalidValue",
  "notAllowed",
  "readOnly",
  "recordGone",
  "meetingDeleted",
  "titleRequired",
  "titleTooLong",
  "nameRequired",
  "nameTooLong",
  "noteRequired",
  "noteTooLong",
  "emailInvalid",
  "passwordRequired",
  "passwordTooShort",
  "passwordTooLong",
  "codeIncomplete",
  "tooManyInvitations",
  "serverUrlInvalid",
  "serverUrlInsecure",
  "dateInvalid",
  "timeInvalid",
  "lengthInvalid",
  "endBeforeStart",
  "repeatEndsTooSoon",
  "repeatCountRange",
  "topicMinutesRange",
  "tooManyTopics",
  "tooManyParticipants",
  "tooManyKpis",
  "numberRequired",
  "notANumber",
  "numberAmbiguous",
  "numberTooLong",
  "otherCurrency",
  "percentRange",
  "currencyRequired",
  "greenNotAboveYellow",
  "greenNotBelowYellow",
  "kpiTypeLocked",
  "dueDateRequired",
  "ownerRequired",
  "ownerHasLeft",
  "reassignNotAllowed",
  "attachmentTooLarge",
] as const;

export type RuleCode = (typeof ruleCodes)[number];

export function isRuleCode(text: string | undefined): text is RuleCode {
  return ruleCodes.some((code) => code === text);
}

/** The options of a schema check that fails with this code. */
export function failsWith(code: RuleCode): { error: RuleCode } {
  return { error: code };
}

/** An action that the product's rules forbid. Nothing was changed. */
export class RuleError extends Error {
  readonly code: RuleCode;

  constructor(code: RuleCode) {
    super(code);
    this.name = "RuleError";
    this.code = code;
  }
}
