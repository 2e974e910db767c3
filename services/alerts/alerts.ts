export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Alerts {
  /** Resolves to false when the user cancels or dismisses the alert. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
