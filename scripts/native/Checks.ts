/**
 * Checks by name. A check throws when it fails, and may return a detail to print.
 * `outputDirectory` is temporary and outside the work tree.
 */
export type Checks = Record<
  string,
  (outputDirectory: string) => void | string | Promise<void | string>
>;
