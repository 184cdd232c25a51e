/** Returns `url`, which a release build accepts only with https. */
export function requireHttpsUrl(variableName: string, url: string | undefined): string {
  if (url && /^https:\/\/[^/\s]/.test(url)) return url;
  throw new Error(`${variableName} must be an https:// URL, received "${url ?? ''}"`);
}
