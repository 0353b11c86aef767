export type ServerAddress = {
  /** Null in a build that names no server. */
  preset: string | null;
  /** A browser's server is the one that it loaded the app from. */
  canChange: boolean;
};
