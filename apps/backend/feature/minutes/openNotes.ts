import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { createI18n } from "@minutewell/i18n/i18n";
import {
  parseSealedNote,
  sealContext,
} from "@minutewell/protocol/sync/sealedNote";

import { decryptText } from "../../infra/crypto/aesGcm";
import type { Vault } from "../../port/vault";
import { unwrapCompanyKey } from "../company/companyKey";
import type { Company } from "../company/companyRepository";

const UNREADABLE = createI18n().getFixedT(null, "sync")("unreadable");

/** A reader that lists notes as plain text. Nothing read through it may be stored or logged. */
export function openNotes(
  reader: RecordReader,
  company: Company,
  vault: Vault,
): RecordReader {
  const key = Buffer.from(unwrapCompanyKey(vault, company).base64, "base64");

  function open(noteId: string, sealed: string): string {
    try {
      const base64 = parseSealedNote(sealed)?.base64 ?? "";
      return decryptText(key, base64, sealContext(company.id, noteId));
    } catch {
      return UNREADABLE;
    }
  }

  return {
    ...reader,
    list: async (index, query) =>
      (await reader.list(index, query)).map((record) =>
        "body" in record
          ? { ...record, body: open(record.id, String(record.body)) }
          : record,
      ),
  };
}
