const BEYOND_ASCII = /[^\n -~]/;
// Accents, Hebrew and Arabic vowel marks, the Arabic stretching stroke, and invisible
// controls. Marks that make another letter, as in Hindi or Japanese, stay.
const OPTIONAL =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|[\ufe00-\ufe0f]|[\u0640\u200c-\u200f\u202a-\u202e\u2066-\u2069]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** What Unicode does not decompose, though people type one for the other. */
const plainForms: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
  ٱ: "ا",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "‐": "-",
  "–": "-",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(plainForms).join("")}]`, "g");

/** Text for comparing, without case, accents and differences of width. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL, "")
    .replace(HAS_PLAIN_FORM, (letter) => plainForms[letter] ?? letter)
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    )
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .normalize("NFC");
}
