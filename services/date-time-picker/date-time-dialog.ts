/** The dialog is open while it is mounted, and calls exactly one of `onConfirm` and `onDismiss`. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** Android applies it to the date but not to the time, so callers validate the confirmed value. */
  maximumDate?: Date;
  /** For a platform that has no dialog of its own. */
  colors: { background: string; accent: string; scrim: string };
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
