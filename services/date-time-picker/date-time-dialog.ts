/** The dialog is open while it is mounted, and calls exactly one of `onConfirm` and `onDismiss`. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** For a platform that has no dialog of its own. */
  colors: { background: string; accent: string; scrim: string };
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
