export interface AppConfig {
  /** The API server's origin, with no trailing slash. */
  apiUrl: string;
}
