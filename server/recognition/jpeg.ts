const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;

/** True when the bytes have a JPEG's signature, its chain of header segments, a scan and the end marker. */
export function isJpeg(bytes: Buffer): boolean {
  if (!bytes.subarray(0, MARKER_BYTES).equals(START_OF_IMAGE)) return false;
  let offset = MARKER_BYTES;
  while (offset + SEGMENT_HEADER_BYTES <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) return bytes.includes(END_OF_IMAGE, offset);
    const isFillByte = marker === MARKER_PREFIX;
    offset += isFillByte ? 1 : MARKER_BYTES + bytes.readUInt16BE(offset + MARKER_BYTES);
  }
  return false;
}
