export interface CameraPermission {
  /** Shows the system prompt if the user has not answered it. Resolves to true when access is granted. */
  request(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  isGranted(): Promise<boolean>;
}
