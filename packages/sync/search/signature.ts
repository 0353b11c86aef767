const HASH_BITS = 13;
const LONGEST_RUN = 3;
// Six bits to a character, counted from "0", so that a signature is plain text.
const BITS_PER_CHARACTER = 6;
const ZERO = 48;

function bitsOf(texts: string[]): number[] {
  const length = Math.ceil(2 ** HASH_BITS / BITS_PER_CHARACTER);
  const bits = new Array<number>(length).fill(0);
  for (const text of texts) {
    for (let start = 0; start < text.length; start++) {
      const end = Math.min(start + LONGEST_RUN, text.length);
      let hash = 0;
      for (let at = start; at < end; at++) {
        hash = Math.imul(hash ^ text.charCodeAt(at), 0x9e3779b1);
        const bit = hash >>> (32 - HASH_BITS);
        const place = Math.floor(bit / BITS_PER_CHARACTER);
        bits[place] = (bits[place] ?? 0) | (1 << (bit % BITS_PER_CHARACTER));
      }
    }
  }
  return bits;
}

/** A Bloom filter of every run of up to three characters in the texts. */
export function signatureOf(texts: string[]): string {
  return String.fromCharCode(...bitsOf(texts).map((bits) => ZERO + bits));
}

/** A test of signatures that fails only where the texts surely lack one of the terms. */
export function mayHold(terms: string[]): (signature: string) => boolean {
  const needed = [...bitsOf(terms).entries()].filter(([, bits]) => bits !== 0);
  return (signature) =>
    needed.every(
      ([place, bits]) => ((signature.charCodeAt(place) - ZERO) & bits) === bits,
    );
}
