/** The six-digit code in a mail, if it has one. */
export function codeIn(mail: { text: string }) {
  return mail.text.match(/^\d{6}$/m)?.[0];
}

export function otherCodeThan(code: string) {
  return code === "000000" ? "000001" : "000000";
}
