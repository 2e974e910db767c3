import { test } from '../preview';

/** Moves the clock to `time` on a day of January 2027 and brings the app to the foreground. */
async function resumeAt(page, day, time) {
  await page.clock.setSystemTime(new Date(`2027-01-${String(day).padStart(2, '0')}T${time}:00Z`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();
}

async function startReintroduction(preview) {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Protocol');
  await preview.pressControl('Change phase');
  await preview.pressControl(/^Reintroduction/);
  await preview.pressControl('Start Reintroduction');
  await preview.pressControl('Change phase');
}

async function logDose(preview) {
  await preview.pressControl('Log today’s dose');
  await preview.pressControl('Save meal');
  await preview.getControl('Details').waitFor();
}

test('elimination', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Protocol');
  await waitForText(page, 'From week 2');
  await preview.captureScreen('protocol-elimination-start');
  await preview.pressControl('Change phase');
  await preview.pressControl(/^Reintroduction/);
  await preview.captureScreen('protocol-change-phase');
});

test('elimination review', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 35 });
  await resumeAt(page, 9, '09:00');
  await preview.pressControl('Protocol');
  await waitForText(page, 'Latest week');
  await preview.captureScreen('protocol-elimination-review');
});

test('challenge form', async ({ page, preview }) => {
  await startReintroduction(preview);
  await waitForText(page, 'Test lactose');
  await preview.captureScreen('protocol-reintroduction');
  await preview.pressControl('Start challenge');
  await preview.pressControl('Fructans');
  await preview.captureScreen('protocol-form');
  await preview.enterText('Test food', 'bread');
  await preview.enterText('Day 1', '0');
  await preview.captureScreen('protocol-form-edited');
});

test('a challenge from start to outcome', async ({ page, preview }) => {
  await startReintroduction(preview);
  await preview.pressControl('Start challenge');
  await preview.pressControl('Start now');
  await logDose(preview);
  await preview.captureScreen('protocol-dose-pending');
  await resumeAt(page, 9, '19:30');
  await waitForText(page, 'No symptoms logged.');
  await preview.captureScreen('protocol-dose-due');
  await preview.pressControl('New challenge');
  await preview.captureScreen('protocol-form-blocked');
  await preview.pressControl('Cancel');
  await logDose(preview);
  await resumeAt(page, 9, '22:00');
  await preview.pressControl('Log symptom');
  await preview.pressControl('Bloating');
  const slider = page.getByRole('slider', { name: 'Severity' });
  await slider.click();
  await preview.pressControl('Save');
  await preview.getControl(/Edit start dates$/).evaluate((element) => element.scrollIntoView());
  await preview.captureScreen('protocol-consider-stopping');
  await preview.pressControl('Stop challenge');
  await preview.pressControl('Stop challenge');
  await preview.getControl('Save outcome').waitFor();
  await preview.captureScreen('protocol-outcome');
  await preview.pressControl('Save outcome');
  await waitForText(page, /^Take a break/);
  await preview.captureScreen('protocol-break');
  await preview.pressControl(/^Lactose/);
  await preview.pressControl(/^Milk/);
  await preview.captureScreen('protocol-challenge');
});

test('the last day of a challenge', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 39 });
  await resumeAt(page, 9, '22:00');
  await preview.getControl(/record the outcome$/).waitFor();
  await preview.captureScreen('protocol-banner');
  await preview.pressControl('Protocol');
  await preview.captureScreen('protocol-record-outcome');
});

test('personalisation', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 180 });
  await preview.pressControl('Protocol');
  await waitForText(page, 'Your results');
  await preview.captureScreen('protocol-personalisation');
  await preview.scrollToText('Celery');
  await preview.captureScreen('protocol-results');
  await preview.scrollToText('New challenge');
  await preview.captureScreen('protocol-notes');
  await preview.pressControl(/^Fructans Wheat/);
  await preview.captureScreen('protocol-fructans');
  await preview.pressControl('Add note');
  await preview.captureScreen('protocol-note');
  await preview.pressControl('Close');
  await preview.pressControl('Back');
  await preview.pressControl(/Edit start dates$/);
  await preview.captureScreen('protocol-dates');
  await preview.openPath('/food/milk-whole');
  await preview.scrollToText('Your result for lactose');
  await preview.captureScreen('protocol-personal-result');
});

test('reminders', async ({ preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.pressControl('Settings');
  await preview.pressControl('Evening check-in');
  await preview.getControl('Check-in time: 20:00').waitFor();
  await preview.setConditions({ isPermissionDenied: true });
  await preview.pressControl('Challenge dose');
  await preview.scrollToText(/^Reminders$/);
  await preview.captureScreen('protocol-reminders');
});

test('an error and missing records', async ({ page, preview }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await preview.setConditions({ storageMode: 'unreadable' });
  await preview.pressControl('Protocol');
  await preview.getControl('Try again').waitFor();
  await preview.captureScreen('protocol-error');
  await preview.openPath('/challenge/missing');
  await waitForText(page, 'This challenge has been deleted');
  await preview.captureScreen('protocol-challenge-missing');
  await preview.openPath('/finding/missing');
  await waitForText(page, 'Nothing to compare');
  await preview.captureScreen('finding-missing');
});
