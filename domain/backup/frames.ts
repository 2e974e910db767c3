import { BackupError, MAX_BACKUP_BYTES } from './backup-error';
import type { ByteSink, ByteSource, CalculateSha256 } from './byte-streams';

// The container of a backup: a prologue, checksummed frames and an epilogue. docs/backup.md has the layout.

export const BACKUP_FORMAT_VERSION = 1;

const START_SIGNATURE = new TextEncoder().encode('SIXLEAF-BACKUP');
const END_SIGNATURE = new TextEncoder().encode('SIXLEAF-END');
const UINT32_BYTES = 4;
const PROLOGUE_BYTES = START_SIGNATURE.length + UINT32_BYTES;
const EPILOGUE_BYTES = END_SIGNATURE.length + UINT32_BYTES;

const FRAME_KINDS = ['metadata', 'records', 'photo'] as const;
const FRAME_HEADER = { kindOffset: 0, indexOffset: 1, lengthOffset: 5, sizeBytes: 9 };
const CHECKSUM_BYTES = 32;
/** Bounds the memory that one frame can take, whatever its length field says. */
const MAX_PAYLOAD_BYTES = 16_000_000;

export interface Frame {
  kind: (typeof FRAME_KINDS)[number];
  payload: Uint8Array;
}

export interface FrameWriter {
  writeFrame(frame: Frame): Promise<void>;
  writeEpilogue(): Promise<void>;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function appendUint32(signature: Uint8Array, value: number): Uint8Array {
  const bytes = new Uint8Array(signature.length + UINT32_BYTES);
  bytes.set(signature);
  createView(bytes).setUint32(signature.length, value);
  return bytes;
}

function assertSizeLimit(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  throw new BackupError('oversized', `${name} must be at most ${maxBytes} bytes, received ${sizeBytes}`);
}

/** Writes the prologue. The writer enforces the reader's limits, so that every finished file can be read. */
export async function createFrameWriter(
  sink: ByteSink,
  calculateSha256: CalculateSha256,
): Promise<FrameWriter> {
  let frameCount = 0;
  let fileBytes = PROLOGUE_BYTES + EPILOGUE_BYTES;
  await sink.writeBytes(appendUint32(START_SIGNATURE, BACKUP_FORMAT_VERSION));

  return {
    async writeFrame({ kind, payload }) {
      const checksumOffset = FRAME_HEADER.sizeBytes + payload.length;
      fileBytes += checksumOffset + CHECKSUM_BYTES;
      assertSizeLimit('payload', payload.length, MAX_PAYLOAD_BYTES);
      assertSizeLimit('file', fileBytes, MAX_BACKUP_BYTES);

      const bytes = new Uint8Array(checksumOffset + CHECKSUM_BYTES);
      const view = createView(bytes);
      view.setUint8(FRAME_HEADER.kindOffset, FRAME_KINDS.indexOf(kind));
      view.setUint32(FRAME_HEADER.indexOffset, frameCount);
      view.setUint32(FRAME_HEADER.lengthOffset, payload.length);
      bytes.set(payload, FRAME_HEADER.sizeBytes);
      bytes.set(await calculateSha256(bytes.subarray(0, checksumOffset)), checksumOffset);
      await sink.writeBytes(bytes);
      frameCount += 1;
    },
    writeEpilogue: () => sink.writeBytes(appendUint32(END_SIGNATURE, frameCount)),
  };
}

async function checkPrologue(source: ByteSource): Promise<void> {
  const prologue = await source.readBytes(0, PROLOGUE_BYTES);
  if (!hasPrefix(prologue, START_SIGNATURE.subarray(0, prologue.length))) {
    throw new BackupError('foreign', 'the file does not start with the backup signature');
  }
  if (source.sizeBytes < PROLOGUE_BYTES + EPILOGUE_BYTES) {
    throw new BackupError('truncated', `a backup is longer than ${source.sizeBytes} bytes`);
  }
  const version = createView(prologue).getUint32(START_SIGNATURE.length);
  if (version !== BACKUP_FORMAT_VERSION) {
    const problem = version > BACKUP_FORMAT_VERSION ? 'newer' : 'corrupt';
    throw new BackupError(problem, `version must be ${BACKUP_FORMAT_VERSION}, received ${version}`);
  }
}

async function readFrameCount(source: ByteSource): Promise<number> {
  const epilogue = await source.readBytes(source.sizeBytes - EPILOGUE_BYTES, EPILOGUE_BYTES);
  if (epilogue.length < EPILOGUE_BYTES || !hasPrefix(epilogue, END_SIGNATURE)) {
    throw new BackupError('truncated', 'the file does not end with the end signature');
  }
  return createView(epilogue).getUint32(END_SIGNATURE.length);
}

async function readFrame(
  source: ByteSource,
  { offset, index }: { offset: number; index: number },
  calculateSha256: CalculateSha256,
): Promise<Frame> {
  const header = createView(await source.readBytes(offset, FRAME_HEADER.sizeBytes));
  const kind = FRAME_KINDS[header.getUint8(FRAME_HEADER.kindOffset)];
  const payloadBytes = header.getUint32(FRAME_HEADER.lengthOffset);
  if (!kind || header.getUint32(FRAME_HEADER.indexOffset) !== index || payloadBytes > MAX_PAYLOAD_BYTES) {
    throw new BackupError('corrupt', `frame ${index} has an invalid header`);
  }

  const checksumOffset = FRAME_HEADER.sizeBytes + payloadBytes;
  const bytes = await source.readBytes(offset, checksumOffset + CHECKSUM_BYTES);
  if (!hasPrefix(bytes.subarray(checksumOffset), await calculateSha256(bytes.subarray(0, checksumOffset)))) {
    throw new BackupError('corrupt', `frame ${index} does not match its checksum`);
  }
  return { kind, payload: bytes.subarray(FRAME_HEADER.sizeBytes, checksumOffset) };
}

/**
 * Passes each verified frame to `handleFrame`, with the fraction of the file read so far.
 * An oversized, foreign, newer or truncated file is rejected before any frame is read.
 */
export async function readFrames(
  source: ByteSource,
  calculateSha256: CalculateSha256,
  handleFrame: (frame: Frame, fraction: number) => Promise<void>,
): Promise<void> {
  assertSizeLimit('file', source.sizeBytes, MAX_BACKUP_BYTES);
  await checkPrologue(source);
  const frameCount = await readFrameCount(source);

  const epilogueOffset = source.sizeBytes - EPILOGUE_BYTES;
  let offset = PROLOGUE_BYTES;
  let index = 0;
  for (; offset < epilogueOffset; index += 1) {
    const frame = await readFrame(source, { offset, index }, calculateSha256);
    offset += FRAME_HEADER.sizeBytes + frame.payload.length + CHECKSUM_BYTES;
    await handleFrame(frame, offset / epilogueOffset);
  }
  if (index !== frameCount) {
    throw new BackupError('corrupt', `the epilogue lists ${frameCount} frames, found ${index}`);
  }
}
