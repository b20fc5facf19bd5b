/** Formats seconds since midnight of the service date as HH:mm:ss. The hour can pass 23. */
export function formatServiceTime(totalSeconds: number): string {
  const parts = [totalSeconds / 3600, (totalSeconds / 60) % 60, totalSeconds % 60];
  return parts.map(part => String(Math.floor(part)).padStart(2, '0')).join(':');
}
