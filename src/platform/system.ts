export interface SystemIntegration {
  /** Opens the app's page in the system's settings. */
  openAppSettings(): Promise<void>;
}
