/** One request over `node:http`, for suites whose global `fetch` is a mock. */
import { request, type IncomingHttpHeaders } from 'node:http';

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

export interface RequestOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  /** Sent as it is, where a URL would be tidied. */
  path?: string;
}

export function send(url: string, { body, ...options }: RequestOptions = {}): Promise<Answer> {
  return new Promise((resolve, reject) => {
    request(url, { ...options, agent: false }, (response) => {
      let text = '';
      response
        .setEncoding('utf8')
        .on('data', (chunk) => (text += chunk))
        .on('error', reject)
        .on('end', () =>
          resolve({ status: response.statusCode!, headers: response.headers, text }),
        );
    })
      .on('error', reject)
      .end(body);
  });
}

/** Calls the API at `url`, and parses the answer into `body`. */
export async function callApi(
  method: string,
  url: string,
  token?: string,
  body?: unknown,
  headers: Record<string, string> = {},
) {
  const answer = await send(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      ...headers,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
  });
  return { ...answer, body: answer.text ? JSON.parse(answer.text) : undefined };
}
