import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SwitchRow } from './ListRow';
import { FieldError } from './TextField';

test('a field error is announced when it appears', async () => {
  await render(<FieldError message={undefined} />);
  await screen.rerender(<FieldError message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

test('the native switch receives the title of its row as accessibilityLabel', async () => {
  await render(<SwitchRow title="Keep photo" isOn onChange={jest.fn()} />);

  expect(screen.getByLabelText('Keep photo')).toHaveProp('accessibilityLabel', 'Keep photo');
});
