/** Takes a link apart by its text. `URL` would re-encode the path, and differs between engines. */

export function splitLink(url: string) {
  const [, scheme = '', host = '', path = '', query = '', fragment = ''] =
    /^(\w+):\/\/([^/?#]*)([^?#]*)([^#]*)(.*)$/.exec(url) ?? [];
  return { scheme: scheme.toLowerCase(), host: host.toLowerCase(), path, query, fragment };
}
