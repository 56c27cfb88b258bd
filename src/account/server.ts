/** Choosing the server that a phone signs in to. */
import { findServer } from '@/api/findServer';
import { phrase, Refusal } from '@/domain/phrase';
import { readServerAddress, shownAddress } from '@/domain/serverAddress';
import { chooseServer, defaultServer } from '@/lib/serverUrl';

async function checked(server: string) {
  const found = await findServer(server);
  if (found === 'ours') return server;
  const values = { address: shownAddress(server) };
  throw new Refusal(
    found === 'another'
      ? phrase('{{address}} answers, but is not a Pitch Tracker server.', values)
      : phrase(
          'Could not reach {{address}} over https. Check the address and your connection.',
          values,
        ),
  );
}

/** Answers the address that now counts. An empty text stands for the build's own, if it has one. */
export async function changeServer(typed: string) {
  const usual = defaultServer();
  const isUsual = !!usual && ['', usual].includes(typed.trim());
  const server = isUsual ? usual : await checked(readServerAddress(typed));
  await chooseServer(server);
  return server;
}
