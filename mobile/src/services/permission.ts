/** `undetermined` means that the system has not asked the driver yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, so call it only in the foreground. */
  request(): Promise<PermissionStatus>;
}
