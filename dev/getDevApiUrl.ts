export const DEFAULT_DEV_API_PORT = 3000;

/** The dev API runs on the computer that serves the bundle. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT || DEFAULT_DEV_API_PORT}`;
}
