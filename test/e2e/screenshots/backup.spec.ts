import { expect, test } from '../preview';

async function openSetting(preview, name, demoOptions = { dayCount: 70 }) {
  await preview.openDemoDiary(demoOptions);
  await preview.pressControl('Settings');
  await preview.pressControl(name);
}

async function captureState(page, preview, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  await preview.captureScreen(name);
}

function truncateLastFile(page) {
  return page.evaluate(() => {
    const { userFiles } = globalThis.sixleafDev.services.fakeFileSystem;
    userFiles.push({ name: 'partial.sixleaf', bytes: userFiles.at(-1).bytes.subarray(0, 1000) });
  });
}

test('backup and restore', async ({ page, preview }) => {
  await openSetting(preview, /^Save a backup/);
  await captureState(page, preview, 'First entry', 'backup');
  await preview.setConditions({ storageMode: 'full' });
  await preview.pressControl('Save a backup');
  await captureState(page, preview, 'The backup was not saved', 'backup-error');
  await preview.setConditions({ storageMode: 'slow' });
  await preview.pressControl('Try again');
  await captureState(page, preview, /^[1-9]\d%$/, 'backup-progress');
  await preview.setConditions({ storageMode: 'working' });
  await captureState(page, preview, 'Backup saved', 'backup-saved');
  await preview.pressControl('Done');
  await preview.scrollToText(/^Backup$/);
  await preview.captureScreen('backup-settings');

  await preview.pressControl(/^Restore a backup/);
  await captureState(page, preview, 'Bring your diary back', 'restore');
  await preview.pressControl('Choose a file');
  await captureState(page, preview, 'First entry', 'restore-comparison');
  await preview.pressControl('Restore this backup');
  await preview.pressControl('Replace');
  await captureState(page, preview, 'Backup restored', 'restore-done');
  await preview.pressControl('Open your diary');
  await preview.pressControl('Settings');
  await truncateLastFile(page);
  await preview.pressControl(/^Restore a backup/);
  await preview.pressControl('Choose a file');
  await captureState(page, preview, 'This file is incomplete', 'restore-truncated');
});

test('export', async ({ page, preview }) => {
  await openSetting(preview, /^Export for a spreadsheet/, { dayCount: 0 });
  await captureState(page, preview, 'Nothing to export yet', 'export-empty');
  await openSetting(preview, /^Export for a spreadsheet/);
  await captureState(page, preview, 'Three CSV files', 'export');
  await preview.pressControl('Save 3 files');
  await captureState(page, preview, 'Files saved', 'export-saved');
});

test('privacy and deletion', async ({ page, preview }) => {
  await openSetting(preview, /^Privacy/, { dayCount: 7 });
  await captureState(page, preview, 'Your diary stays on this phone', 'privacy');
  await preview.scrollToText('A recipe link');
  await preview.captureScreen('privacy-end');
  await preview.pressControl('Back');

  await preview.pressControl(/^Delete all data/);
  await captureState(page, preview, 'This cannot be undone', 'delete-all');
  await preview.setConditions({ storageMode: 'full' });
  await preview.enterText('Type DELETE to confirm', 'DELETE');
  await preview.pressControl('Delete everything');
  await captureState(page, preview, 'Your diary was not deleted', 'delete-all-error');
  await preview.setConditions({ storageMode: 'working' });
  await preview.pressControl('Delete everything');
  await preview.pressControl('Restore a backup');
  await preview.pressControl('Choose a file');
  await captureState(page, preview, 'This is not a Sixleaf backup', 'restore-foreign');
});
