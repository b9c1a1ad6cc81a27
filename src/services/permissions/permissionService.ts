export const PERMISSION_KINDS = [
  'camera',
  'microphone',
  'location',
  'bluetooth',
  'motion',
  'nearbyDevices',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** `undetermined` means that the system dialog can still be shown. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  /** Never shows a dialog. A permission that the platform does not have is `granted`. */
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system dialog and resolves to whether access was granted. */
  requestAccess: () => Promise<boolean>;
}

export type PermissionService = Record<PermissionKind, Permission>;
