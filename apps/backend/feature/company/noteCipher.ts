import type {
  NoteBlock,
  NoteVersion,
} from "@minutewell/domain/note/noteBlockSchema";
import {
  formatSealedNote,
  parseSealedNote,
  sealContext,
} from "@minutewell/protocol/sync/sealedNote";

import { decryptText, encryptText } from "../../infra/crypto/aesGcm";
import type { Vault } from "../../port/vault";
import { unwrapCompanyKey } from "./companyKey";
import type { Company } from "./companyRepository";

/** A company's notes as plain text, which must be neither stored nor logged. */
type NoteCipher = {
  /** Null for a note that fails to decrypt. */
  open(noteId: string, sealed: string): string | null;
  seal(noteId: string, text: string): string;
};

export function createNoteCipher(vault: Vault, company: Company): NoteCipher {
  const { version: keyVersion, base64 } = unwrapCompanyKey(vault, company);
  const key = Buffer.from(base64, "base64");
  return {
    open(noteId, sealed) {
      try {
        const bytes = parseSealedNote(sealed)?.base64 ?? "";
        return decryptText(key, bytes, sealContext(company.id, noteId));
      } catch {
        return null;
      }
    },
    seal: (noteId, text) =>
      formatSealedNote({
        keyVersion,
        base64: encryptText(key, text, sealContext(company.id, noteId)),
      }),
  };
}

/** The note under another company's key. What does not open stays as it is. */
export function resealNote(
  note: NoteBlock,
  from: NoteCipher,
  to: NoteCipher,
): NoteBlock {
  function reseal<Version extends NoteVersion>(version: Version): Version {
    const text = from.open(note.id, version.body);
    return text ? { ...version, body: to.seal(note.id, text) } : version;
  }
  return { ...reseal(note), replaced: note.replaced.map(reseal) };
}
