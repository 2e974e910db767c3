import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import { buildItem, buildMeal, buildSymptom } from '../../test/support/factories';
import { describeRestoreError, MAX_BACKUP_BYTES } from './backup-error';
import { readBackup } from './backup-reader';
import { BACKUP_FORMAT_VERSION, createFrameWriter } from './frames';

const VERSION_OFFSET = 14;
const calculateSha256 = async (bytes) => createHash('sha256').update(bytes).digest();
const createJsonFrame = (kind, value) => ({ kind, payload: Buffer.from(JSON.stringify(value)) });
const createPageFrame = (collection, records) => createJsonFrame('records', { collection, records });

const METADATA = createJsonFrame('metadata', { createdAt: { epochMs: 0, utcOffsetMinutes: 0 } });
const PHOTO = { kind: 'photo', payload: Buffer.from('photo\r\nbytes') };
const MEAL = { ...buildMeal(new Date(2026, 0, 1), [buildItem(null)]), hasPhoto: false };
const SYMPTOM = buildSymptom(new Date(2026, 0, 1), 3);
const VALID_FRAMES = [
  METADATA,
  createPageFrame('symptoms', [SYMPTOM]),
  PHOTO,
  createPageFrame('meals', [{ ...MEAL, hasPhoto: true }]),
];

/** Returns the prologue, each frame and the epilogue as separate chunks. */
async function writeChunks(frames) {
  const chunks = [];
  const writer = await createFrameWriter(
    { writeBytes: async (bytes) => void chunks.push(bytes) },
    calculateSha256,
  );
  for (const frame of frames) await writer.writeFrame(frame);
  await writer.writeEpilogue();
  return chunks;
}

async function writeFile(frames = VALID_FRAMES) {
  return Buffer.concat(await writeChunks(frames));
}

function readSource(source, handlePage = async (_page) => undefined) {
  return readBackup(source, {
    calculateSha256,
    handlePhoto: async () => 'photos/new.jpg',
    handlePage,
    reportProgress: () => undefined,
  });
}

function createSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

function findProblem(bytes) {
  return readSource(createSource(bytes)).then(
    () => null,
    (error) => error.problem ?? error,
  );
}

test('a valid file is accepted', async () => {
  expect(await findProblem(await writeFile())).toBeNull();
});

test('a file cut at any byte is truncated', async () => {
  const bytes = await writeFile();
  const problems = new Set();
  for (let length = 0; length < bytes.length; length += 1)
    problems.add(await findProblem(bytes.subarray(0, length)));
  expect([...problems]).toEqual(['truncated']);
});

test('a change to any one byte is detected', async () => {
  const bytes = await writeFile();
  const problems = new Set();
  for (let offset = 0; offset < bytes.length; offset += 1) {
    problems.add(await findProblem(bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte))));
  }
  expect([...problems].sort()).toEqual(['corrupt', 'foreign', 'newer', 'truncated']);
});

test('a file that lacks any one whole frame is corrupt', async () => {
  const chunks = await writeChunks([
    METADATA,
    createPageFrame('symptoms', [SYMPTOM]),
    createPageFrame('meals', [MEAL]),
  ]);
  for (const index of [1, 2, 3])
    expect(await findProblem(Buffer.concat(chunks.toSpliced(index, 1)))).toBe('corrupt');
});

test('any other content is foreign', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 2, maxLength: 200 }), async (bytes) => {
      expect(await findProblem(bytes)).toBe('foreign');
    }),
  );
});

test('a later format version is newer', async () => {
  const bytes = await writeFile();
  bytes.writeUInt32BE(BACKUP_FORMAT_VERSION + 1, VERSION_OFFSET);
  expect(await findProblem(bytes)).toBe('newer');
});

test('a file over the size limit is rejected without being read', async () => {
  const source = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  await expect(readSource(source)).rejects.toMatchObject({ problem: 'oversized' });
  expect(source.readBytes).not.toHaveBeenCalled();
});

test('no read is larger than one frame, however many photos there are', async () => {
  const meals = Array.from({ length: 50 }, (_, index) => ({
    ...MEAL,
    id: `${index}`,
    items: [],
    hasPhoto: true,
  }));
  const photos = meals.map(() => ({ kind: 'photo', payload: new Uint8Array(20_000) }));
  const source = createSource(await writeFile([METADATA, ...photos, createPageFrame('meals', meals)]));
  const readBytes = jest.spyOn(source, 'readBytes');
  await readSource(source);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(20_100);
});

test('the writer refuses a frame that the reader would refuse', async () => {
  const frame = { kind: 'photo', payload: new Uint8Array(16_000_001) };
  await expect(writeFile([frame])).rejects.toMatchObject({ problem: 'oversized' });
});

test('a photoPath in a file is ignored', async () => {
  const pages = [];
  const bytes = await writeFile([
    METADATA,
    createPageFrame('meals', [{ ...MEAL, photoPath: '../SQLite/diary.db' }]),
  ]);
  await readSource(createSource(bytes), async (page) => void pages.push(page));
  expect(pages[0].records[0].photoPath).toBeNull();
});

test.each([
  ['invalid JSON', [METADATA, { kind: 'records', payload: Buffer.from('{') }]],
  ['an unknown collection', [METADATA, createPageFrame('healthDays', [])]],
  ['a value out of range', [METADATA, createPageFrame('symptoms', [{ ...SYMPTOM, severity: 11 }])]],
  [
    'a duplicate id',
    [METADATA, createPageFrame('symptoms', [SYMPTOM]), createPageFrame('symptoms', [SYMPTOM])],
  ],
  ['a duplicate item id', [METADATA, createPageFrame('meals', [MEAL, { ...MEAL, id: 'other' }])]],
  [
    'a dose without its challenge',
    [METADATA, createPageFrame('meals', [{ ...MEAL, challengeDayId: 'day' }])],
  ],
  ['a meal without its photo', [METADATA, createPageFrame('meals', [{ ...MEAL, hasPhoto: true }])]],
  ['a photo without its meal', [METADATA, PHOTO]],
  ['no metadata', [createPageFrame('meals', [MEAL])]],
])('a file with valid checksums and %s is corrupt', async (_description, frames) => {
  expect(await findProblem(await writeFile(frames))).toBe('corrupt');
});

test('a read error is not blamed on the file’s content', () => {
  expect(describeRestoreError(new Error('Input/output error')).title).toBe(
    'The backup could not be restored',
  );
});
