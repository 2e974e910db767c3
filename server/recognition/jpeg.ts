const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
/** Baseline, extended and progressive frames. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const START_OF_SCAN = 0xda;
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;

/** True when the bytes have a JPEG's signature, a frame header, a scan and the end marker. */
export function isJpeg(bytes: Buffer): boolean {
  if (!bytes.subarray(0, MARKER_BYTES).equals(START_OF_IMAGE)) return false;
  let hasFrame = false;
  let offset = MARKER_BYTES;
  while (offset + SEGMENT_HEADER_BYTES <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    const marker = bytes.readUInt8(offset + 1);
    if (marker === START_OF_SCAN) return hasFrame && bytes.includes(END_OF_IMAGE, offset);
    hasFrame ||= START_OF_FRAME_MARKERS.includes(marker);
    const isFillByte = marker === MARKER_PREFIX;
    offset += isFillByte ? 1 : MARKER_BYTES + bytes.readUInt16BE(offset + MARKER_BYTES);
  }
  return false;
}
