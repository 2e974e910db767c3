import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const PICKED_DATE = new Date(2027, 0, 5, 12, 30);
const PICKED_DATE_AND_TIME = new Date(2027, 0, 5, 18, 15);

function getOpenDialog() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

async function renderDialog() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  const colors = { background: 'white', accent: 'green', scrim: 'black' };
  await render(
    <AndroidDateTimeDialog
      mode="datetime"
      value={new Date(2027, 0, 8, 12, 30)}
      colors={colors}
      {...callbacks}
    />,
  );
  return callbacks;
}

test('the time dialog opens on the picked date', async () => {
  await renderDialog();
  getOpenDialog().onValueChange({}, PICKED_DATE);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
});

test('the value is confirmed once, after the time dialog', async () => {
  const { onConfirm } = await renderDialog();
  getOpenDialog().onValueChange({}, PICKED_DATE);
  getOpenDialog().onValueChange({}, PICKED_DATE_AND_TIME);

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_AND_TIME]]);
});

test('a dialog that fails to open is reported as dismissed', async () => {
  const { onDismiss } = await renderDialog();
  getOpenDialog().onError(new Error('activity is not attached'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
