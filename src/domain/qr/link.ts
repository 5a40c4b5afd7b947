import { getHostName, hasWebScheme, parseWebUrl } from '../web/url';

type QrLink = { url: string; hostName: string };

/** A code is a link only when its whole content is one URL that states http or https. */
export function parseQrLink(content: string): QrLink | undefined {
  const text = content.trim();
  if (!hasWebScheme(text) || /\s/.test(text)) {
    return undefined;
  }
  const result = parseWebUrl(text);
  return result.isValid
    ? { url: result.url, hostName: getHostName(result.url) }
    : undefined;
}
