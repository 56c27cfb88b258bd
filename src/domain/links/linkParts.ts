/** Takes a link apart by its text. `URL` would re-encode the path, and differs between engines. */
export function splitLink(url: string) {
  const [, scheme = '', host = '', path = '', query = '', fragment = ''] =
    /^(\w+):\/\/([^/?#]*)([^?#]*)([^#]*)(.*)$/.exec(url) ?? [];
  return { scheme: scheme.toLowerCase(), host: host.toLowerCase(), path, query, fragment };
}

/** A stray % leaves the text as it is. */
export function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function parameterOf(query: string, name: string): string | undefined {
  const pair = query.split(/[?&]/).find((each) => each.startsWith(`${name}=`));
  return pair && decoded(pair.slice(name.length + 1));
}

export const FILE_NAME =
  /\.(?:wav|mp3|aiff?|flac|m4a|aac|ogg|mp4|mov|zip|rar|7z|als|flp|song|midi?|pdf)(?:$|[?#])/i;
