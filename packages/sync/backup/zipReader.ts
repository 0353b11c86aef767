import { inflateSync, strFromU8, ZipPassThrough } from "fflate";

type Bytes = Uint8Array<ArrayBuffer>;

/** A file that may be larger than memory. */
export type ByteSource = {
  sizeBytes: number;
  read(start: number, length: number): Promise<Bytes>;
};

/** By path. Reading an entry throws unless it matches its checksum. */
export type ZipEntries = Map<string, () => Promise<Bytes>>;

type Entry = {
  isStored: boolean;
  checksum: number;
  size: number;
  packedSize: number;
  start: number;
};

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const LONGEST_COMMENT = 0xffff;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const SEE_ZIP64 = 0xffffffff;
const LARGEST_READ = 128 * 1024 * 1024;

export function sourceOf(bytes: Bytes): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: async (start, length) => bytes.slice(start, start + length),
  };
}

const viewOf = (bytes: Bytes): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readRange(
  source: ByteSource,
  start: number,
  length: number,
): Promise<Bytes> {
  if (length > LARGEST_READ || start + length > source.sizeBytes) {
    throw new RangeError("The archive points outside itself");
  }
  return length === 0 ? new Uint8Array() : source.read(start, length);
}

function checksumOf(bytes: Bytes): number {
  const counter = new ZipPassThrough("");
  counter.ondata = () => {};
  counter.push(bytes, true);
  return counter.crc >>> 0;
}

async function readEntry(source: ByteSource, entry: Entry): Promise<Bytes> {
  if (entry.size > LARGEST_READ) throw new RangeError("An entry is too large");
  const header = viewOf(await readRange(source, entry.start, 30));
  const skip = 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await readRange(source, entry.start + skip, entry.packedSize);
  const bytes = entry.isStored
    ? packed
    : inflateSync(packed, { out: new Uint8Array(entry.size) });
  if (checksumOf(bytes) !== entry.checksum) throw new Error("Wrong checksum");
  return bytes;
}

async function readDirectory(source: ByteSource): Promise<Bytes> {
  const length = Math.min(source.sizeBytes, END_BYTES + LONGEST_COMMENT);
  const tail = viewOf(
    await readRange(source, source.sizeBytes - length, length),
  );
  let end = length - END_BYTES;
  while (tail.getUint32(end, true) !== END_SIGNATURE) end -= 1;

  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR) {
    const start = tail.getUint32(end + 16, true);
    return readRange(source, start, tail.getUint32(end + 12, true));
  }
  const wide = viewOf(await readRange(source, uint64(tail, locator + 8), 56));
  return readRange(source, uint64(wide, 48), uint64(wide, 40));
}

function describeEntry(view: DataView, at: number, extraAt: number): Entry {
  let wideAt = 0;
  function field(offset: number): number {
    const value = view.getUint32(at + offset, true);
    if (value !== SEE_ZIP64) return value;
    let extra = extraAt;
    while (view.getUint16(extra, true) !== 1) {
      extra += 4 + view.getUint16(extra + 2, true);
    }
    return uint64(view, extra + 4 + 8 * wideAt++);
  }
  return {
    isStored: view.getUint16(at + 10, true) === 0,
    checksum: view.getUint32(at + 16, true),
    size: field(24),
    packedSize: field(20),
    start: field(42),
  };
}

/**
 * Lists an archive by its directory. fflate's own readers need all of it in
 * memory or, as a stream, lose their place in a stored file that is a zip too.
 */
export async function listZip(source: ByteSource): Promise<ZipEntries> {
  const directory = await readDirectory(source);
  const view = viewOf(directory);
  const entries: ZipEntries = new Map();
  for (let at = 0; at < directory.length;) {
    const extraAt = at + 46 + view.getUint16(at + 28, true);
    const path = strFromU8(directory.subarray(at + 46, extraAt), true);
    const entry = describeEntry(view, at, extraAt);
    // Windows PowerShell writes backslashes.
    entries.set(path.replaceAll("\\", "/"), () => readEntry(source, entry));
    at =
      extraAt + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}
