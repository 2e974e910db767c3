import { test } from '../preview';

test('patterns and a finding', async ({ preview, page }) => {
  await preview.openDemoDiary();
  await preview.pressControl('Patterns');
  await preview.getControl('Fructans').waitFor();
  await preview.captureScreen('patterns');
  await preview.pressControl('90 days');
  await page.getByText('Elimination', { exact: true }).waitFor();
  await preview.captureScreen('patterns-90-days');
  await preview.pressControl('Sleep');
  await preview.pressControl('HRV');
  await preview.pressControl('Exercise');
  await page.getByTestId('pattern-chart-touch-area').click({ position: { x: 200, y: 100 } });
  await preview.scrollToText('Worst symptom, 0–10');
  await preview.captureScreen('patterns-overlays');
  await preview.scrollToText('Other comparisons');
  await preview.captureScreen('patterns-other-comparisons');
  await preview.pressControl('See the days: Fructans');
  await preview.captureScreen('finding');
  await preview.scrollToText('Foods that added most');
  await preview.captureScreen('finding-foods');
});

test('appointment summary', async ({ preview, page }) => {
  await preview.openDemoDiary();
  await preview.pressControl('Patterns');
  await preview.pressControl('Appointment summary');
  await page.getByText('Symptoms by phase').waitFor();
  await preview.captureScreen('appointment');
  await preview.scrollToText('Stool forms logged');
  await preview.captureScreen('appointment-challenges');
  await preview.scrollToText('Possible links');
  await preview.captureScreen('appointment-links');
});

test('patterns in a short diary', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 12 });
  await preview.pressControl('Patterns');
  await preview.pressControl('14 days');
  await preview.getControl('Sleep').waitFor();
  await preview.captureScreen('patterns-14-days');
  await preview.scrollToText('Not compared');
  await preview.captureScreen('patterns-not-compared');
  await preview.setConditions({ storageMode: 'unreadable' });
  await preview.pressControl('90 days');
  await preview.captureScreen('patterns-error');
});

test('patterns and Health in an empty diary', async ({ preview, page }) => {
  await preview.openPath('/');
  await preview.pressControl('I understand');
  await preview.pressControl('Continue');
  await preview.captureScreen('health-connect');
  await preview.pressControl('Skip');
  await preview.pressControl('Patterns');
  await preview.captureScreen('patterns-empty');
  await preview.pressControl('Appointment summary');
  await preview.captureScreen('appointment-empty');
  await preview.pressControl('Back');
  await preview.pressControl('Settings');
  await preview.scrollToText(/^Health$/);
  await preview.captureScreen('health-off');
  await preview.setConditions({ isPermissionDenied: true });
  await preview.pressControl('Connect Health');
  await preview.getControl('Allow access').waitFor();
  await preview.captureScreen('health-denied');
  await preview.pressControl('Disconnect Health');
  // HealthKit reports a denial as an empty result.
  await page.evaluate(() =>
    Object.assign(globalThis.sixleafDev.services.healthSource, {
      getAccess: async () => 'undisclosed',
      readDailyValues: async () => [],
    }),
  );
  await preview.pressControl('Connect Health');
  await page.getByText('Not permitted, or no data').first().waitFor();
  await preview.captureScreen('health-denied-or-empty');
});
