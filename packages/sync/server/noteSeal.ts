import { type Write, writesIn } from "@minutewell/domain/change/change";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import type { AnyFields } from "@minutewell/domain/record/entityRegistry";
import type { KeyedCipher } from "@minutewell/ports/cipher";
import {
  formatSealedNote,
  sealContext,
} from "@minutewell/protocol/sync/sealedNote";
import type {
  RecordBatch,
  WireChange,
} from "@minutewell/protocol/sync/syncMessages";

/** The boundary between a device's plain notes and the server's ciphertext. */
export type NoteSeal = {
  seal(changes: WireChange[]): Promise<WireChange[]>;
  /** Seals ahead what is still waiting in the queue. */
  prepare(changes: WireChange[]): Promise<unknown>;
  open<Batch extends RecordBatch>(batch: Batch): Promise<Batch>;
};

export function createNoteSeal(
  cipher: KeyedCipher,
  options: { companyId: string; keyVersion: number },
): NoteSeal {
  const { companyId, keyVersion } = options;
  const header = formatSealedNote({ keyVersion, base64: "" });
  // The last push's notes go out again while offline, and come back in its reply and on the stream.
  const lastSent = new Map<string, { text: string; sealed: string }>();

  async function sealText(text: string, noteId: string): Promise<string> {
    if (text === "") return "";
    const sent = lastSent.get(noteId);
    if (sent?.text === text) return sent.sealed;
    const base64 = await cipher.seal(text, sealContext(companyId, noteId));
    const sealed = header + base64;
    lastSent.set(noteId, { text, sealed });
    return sealed;
  }

  function openText(sealed: string, noteId: string): Promise<string> | string {
    if (sealed === "") return "";
    const sent = lastSent.get(noteId);
    if (sent?.sealed === sealed) return sent.text;
    if (!sealed.startsWith(header)) return UNREADABLE_BODY;
    return cipher
      .open(sealed.slice(header.length), sealContext(companyId, noteId))
      .catch(() => UNREADABLE_BODY);
  }

  async function sealWrite(write: Write): Promise<Write> {
    const { body, ...fields } = write.fields;
    if (write.entity !== "noteBlock" || body === undefined) return write;
    fields.bodyCiphertext = await sealText(String(body), write.id);
    return { ...write, fields };
  }

  async function openVersion(
    { bodyCiphertext, ...version }: AnyFields,
    noteId: string,
  ): Promise<AnyFields> {
    version.body = await openText(String(bodyCiphertext), noteId);
    const replaced = version.replaced as AnyFields[] | undefined;
    if (replaced?.length) {
      version.replaced = await Promise.all(
        replaced.map((earlier) => openVersion(earlier, noteId)),
      );
    }
    return version;
  }

  return {
    seal(changes) {
      const ids = new Set(writesIn(changes).map(({ id }) => id));
      for (const id of lastSent.keys()) if (!ids.has(id)) lastSent.delete(id);
      return Promise.all(
        changes.map(async (change) => ({
          ...change,
          writes: await Promise.all(change.writes.map(sealWrite)),
        })),
      );
    },
    prepare: (changes) => Promise.all(writesIn(changes).map(sealWrite)),
    async open(batch) {
      if (!batch.records.noteBlock) return batch;
      const noteBlock = await Promise.all(
        batch.records.noteBlock.map((note) => openVersion(note, note.id)),
      );
      return { ...batch, records: { ...batch.records, noteBlock } };
    },
  };
}
