import type { ReactElement } from 'react';
import { useTheme } from '../../design-system';
import { useServices } from '../../providers/services';
import type { DateTimeDialogProps } from '../../services/date-time-picker/date-time-dialog';

/** The platform's date and time picker in the app's colours. It is open while it is mounted. */
export function DateTimeDialog(props: Omit<DateTimeDialogProps, 'colors'>): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  return (
    <services.DateTimeDialog
      {...props}
      colors={{ background: colors.page, accent: colors.action.fill, scrim: colors.scrim }}
    />
  );
}
