import { describeStorageError } from './storage-errors';

test.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “Data” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('"%s" is described as full storage', (message) => {
  expect(describeStorageError(new Error(message))).toMatch(/storage is full/);
});

test('a full disk is found at the end of a cause chain', () => {
  const error = new Error('Failed query', { cause: new Error('database or disk is full') });
  expect(describeStorageError(error)).toMatch(/storage is full/);
});

test('a note quoted in a failed query is not mistaken for a full disk', () => {
  const error = new Error('Failed query, params: no space left for pudding', {
    cause: new Error('I/O error'),
  });
  expect(describeStorageError(error)).toMatch(/could not be saved/);
});

test.each([undefined, null, 'text', {}])('%p gets the general sentence', (error) => {
  expect(describeStorageError(error)).toMatch(/could not be saved/);
});

test('a cyclic cause chain terminates', () => {
  const error = new Error('cycle');
  error.cause = error;
  expect(describeStorageError(error)).toMatch(/could not be saved/);
});
