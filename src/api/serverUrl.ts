// A host name or an IP address, with an optional port and path; no credentials, query or fragment.
const SERVER_URL =
  /^(https?):\/\/((?:[a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~%-]+)*)\/*$/i;

export type ParsedServerUrl =
  | { url: string }
  | { error: "invalid" | "insecure" };

/** Normalizes what the user typed. An address without a scheme means HTTPS. */
export function parseServerUrl(
  input: string,
  isHttpAllowed: boolean,
): ParsedServerUrl {
  const text = input.trim();
  const match = SERVER_URL.exec(
    text.includes("://") ? text : `https://${text}`,
  );
  if (!match) {
    return { error: "invalid" };
  }
  const [, scheme, host, path] = match;
  const origin = `${scheme}://${host}`.toLowerCase();
  return origin.startsWith("https:") || isHttpAllowed
    ? { url: `${origin}${path}` }
    : { error: "insecure" };
}

export function formatServerUrl(url: string): string {
  return url.replace(/^https:\/\//, "");
}
