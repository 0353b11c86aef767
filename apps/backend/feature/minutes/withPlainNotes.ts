import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

import type { Vault } from "../../port/vault";
import type { Company } from "../company/companyRepository";
import { createNoteCipher } from "../company/noteCipher";

/** A reader that lists notes as plain text. Nothing read through it may be stored or logged. */
export function withPlainNotes(
  reader: RecordReader,
  company: Company,
  vault: Vault,
): RecordReader {
  const { open } = createNoteCipher(vault, company);
  return {
    ...reader,
    list: async (index, query) =>
      (await reader.list(index, query)).map((record) =>
        "body" in record
          ? {
              ...record,
              body: open(record.id, String(record.body)) ?? UNREADABLE_BODY,
            }
          : record,
      ),
  };
}
