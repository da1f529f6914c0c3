/** Returns the operator's support page, if the bundle was built with one. */
export function getSupportUrl(): string | undefined {
  return process.env.EXPO_PUBLIC_SUPPORT_URL;
}
