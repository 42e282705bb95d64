// A route carries an id instead of the URI: the router would decode the percent signs of a
// `content:` URI, and a `dayleaf://` link must not be able to name a file to open.
const uriById = new Map<string, string>();

/** Returns the id under which `findIncomingFileUri` finds `uri`. */
export function registerIncomingFile(uri: string): string {
  const id = String(uriById.size);
  uriById.set(id, uri);
  return id;
}

export function findIncomingFileUri(id: string | undefined): string | undefined {
  return id === undefined ? undefined : uriById.get(id);
}
