import { act, fireEvent, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { AppState, View } from 'react-native';
import { createLazyDatabase } from '../../db/lazy-database';
import { startPhase } from '../../db/repositories/phases';
import { updateSettings } from '../../db/repositories/settings';
import { createFakeAlerts } from '../../dev/fakes/alerts';
import { createFakeBackupServices } from '../../dev/fakes/backup';
import { createFakeCaptureServices } from '../../dev/fakes/capture';
import { createFakeControls } from '../../dev/fakes/controls';
import { createFakeHealthServices } from '../../dev/fakes/health';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakePhotoStore } from '../../dev/fakes/photo-store';
import { createFakeReminderServices } from '../../dev/fakes/reminders';
import { applyStorageMode } from '../../dev/fakes/storage';
import { toCalendarDate } from '../../domain/calendar';
import { AppProviders } from '../../providers/AppProviders';
import { openSqlJsConnection } from './sql-js-connection';

/** Friday 8 January 2027, 12:30 local time. */
const DEFAULT_NOW = new Date(2027, 0, 8, 12, 30);
const WAIT_OPTIONS = { timeout: 5000 };

async function createTestServices(controls, clock) {
  const connection = applyStorageMode(await openSqlJsConnection(), controls);
  let idCount = 0;
  return {
    database: createLazyDatabase(async () => connection),
    clock,
    generateId: () => `generated-${(idCount += 1)}`,
    network: createFakeNetwork(controls),
    alerts: createFakeAlerts(),
    haptics: { playFeedback: jest.fn() },
    photoStore: createFakePhotoStore(),
    DateTimeDialog: (props) => <View testID="date-time-dialog" {...props} />,
    openSystemSettings: jest.fn(async () => undefined),
    setSystemAppearance: jest.fn(),
    ...createFakeCaptureServices(controls),
    ...createFakeReminderServices(controls),
    ...createFakeHealthServices(controls, { clock, openConnection: () => openSqlJsConnection() }),
    ...createFakeBackupServices(controls),
  };
}

/** Lets pending queries, navigation and short timers finish. */
async function flushUpdates() {
  for (let step = 0; step < 3; step += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

/**
 * Renders the real routes over real SQLite and the fakes.
 *
 * - `phase`: the phase chosen at first run, or null for a fresh install.
 * - `seedDatabase(queries)`: writes rows before the app starts.
 * - `conditions`: the initial state of the fake controls.
 * - `services`: replaces individual services.
 */
export async function renderApp({
  initialUrl = '/',
  now = DEFAULT_NOW,
  phase = 'elimination',
  phaseStartedAt = toCalendarDate(now),
  seedDatabase = async (_queries) => undefined,
  conditions = {},
  services: serviceOverrides = {},
} = {}) {
  let currentTime = now;
  const controls = createFakeControls();
  const services = {
    ...(await createTestServices(controls, { getNow: () => currentTime })),
    ...serviceOverrides,
  };
  await services.database.runTransaction(async (queries) => {
    if (phase) {
      await updateSettings(queries, { disclaimerAcceptedAt: now.getTime() });
      await startPhase(queries, { id: 'first-phase', kind: phase, startedAt: phaseStartedAt });
    }
    await seedDatabase(queries);
  });
  controls.setState(conditions);

  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  let router;
  async function launchApp(url) {
    const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
    router = await renderRouter('./app', { initialUrl: url, wrapper });
    await flushUpdates();
  }
  await launchApp(initialUrl);

  const user = userEvent.setup();
  const findControl = (name, role) =>
    screen.findByRole(role ?? /^(button|radio|checkbox|tab)$/, { name }, WAIT_OPTIONS);

  async function waitForAlert() {
    await waitFor(() => expect(services.alerts.openAlertStore.getState()).not.toBeNull(), WAIT_OPTIONS);
    return services.alerts.openAlertStore.getState();
  }

  return {
    services,
    controls,
    flushUpdates,
    findControl,
    waitForAlert,
    getPathname: () => router.getPathname(),
    readDatabase: (task) => services.database.runQuery(task),

    async pressControl(name, role?) {
      await user.press(await findControl(name, role));
      await flushUpdates();
    },

    async longPressControl(name) {
      await user.longPress(await findControl(name));
      await flushUpdates();
    },

    /** Replaces the text of the field with this label. */
    async enterText(label, text) {
      await fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
      await flushUpdates();
    },

    async toggleSwitch(name) {
      // The testing library gives Android's switch no role, so it is found by its label.
      const control = await screen.findByLabelText(name, {}, WAIT_OPTIONS);
      await fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
      await flushUpdates();
    },

    async answerAlert(buttonLabel) {
      const alert = await waitForAlert();
      expect([alert.confirmLabel, alert.cancelLabel]).toContain(buttonLabel);
      await act(async () => alert.submitAnswer(buttonLabel === alert.confirmLabel));
      await flushUpdates();
    },

    /** Confirms `date` in the open date and time picker. */
    async pickDateTime(date) {
      await fireEvent(await screen.findByTestId('date-time-dialog'), 'confirm', date);
      await flushUpdates();
    },

    async setConditions(changes) {
      await act(async () => controls.setState(changes));
      await flushUpdates();
    },

    /** Moves the clock and brings the app to the foreground. */
    async resumeAt(date) {
      currentTime = date;
      await act(async () => appStateListeners.forEach((listener) => listener('active')));
      await flushUpdates();
    },

    /** Stops the app and starts it again on the same database. */
    async restartApp() {
      await router.unmount();
      await launchApp('/');
    },
  };
}
