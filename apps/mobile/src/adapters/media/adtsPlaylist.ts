const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000,
  12_000, 11_025, 8_000,
];
const SAMPLES_PER_FRAME = 1024;
const HEADER_BYTES = 7;
const SEGMENT_BYTES = 128 * 1024;

type Segment = { length: number; seconds: number };

/** The whole frames at the start of `bytes`. A killed recorder may leave half of one. */
function measureFrames(bytes: Uint8Array): Segment {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let length = 0;
  let seconds = 0;
  while (length + HEADER_BYTES <= bytes.length) {
    const isFrame = view.getUint16(length) >> 4 === 0xfff;
    const rate = SAMPLE_RATES[(view.getUint8(length + 2) >> 2) & 0xf];
    const size = (view.getUint32(length + 3) >> 13) & 0x1fff;
    const isWhole = size >= HEADER_BYTES && length + size <= bytes.length;
    if (!isFrame || !rate || !isWhole) break;
    length += size;
    seconds += SAMPLES_PER_FRAME / rate;
  }
  return { length, seconds };
}

/** An HLS playlist of byte ranges of a bare AAC file: the index that the file lacks. */
export function adtsPlaylist(
  uri: string,
  read: (start: number, length: number) => Uint8Array,
): string {
  const segments: string[] = [];
  let longest = 0;
  for (let start = 0; ;) {
    const { length, seconds } = measureFrames(read(start, SEGMENT_BYTES));
    if (length === 0) break;
    segments.push(
      `#EXTINF:${seconds.toFixed(6)},\n#EXT-X-BYTERANGE:${length}@${start}\n${uri}`,
    );
    longest = Math.max(longest, seconds);
    start += length;
  }
  return [
    "#EXTM3U",
    "#EXT-X-VERSION:4",
    "#EXT-X-PLAYLIST-TYPE:VOD",
    `#EXT-X-TARGETDURATION:${Math.ceil(longest)}`,
    ...segments,
    "#EXT-X-ENDLIST\n",
  ].join("\n");
}
