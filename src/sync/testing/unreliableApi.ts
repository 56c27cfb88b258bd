/** The real client behind a network that loses, repeats and holds up calls on order. */
import { ApiError } from '@/api/errors';

export const MISHAPS = ['none', 'lostRequest', 'lostAnswer', 'repeated', 'replayed', 'slow'];

export function unreliableApi(api) {
  const pushes = [];
  const cut = () => new ApiError('unreachable', 'The line was cut.');

  const network = {
    offline: false,
    /** Befalls the next call named `on`. */
    next: { on: null, mishap: 'none' },
    onHeld: () => {},
    /** Delivers the answer that a `slow` call holds. */
    release: () => {},
  };

  const hold = (signal) =>
    new Promise((resolve, reject) => {
      network.release = resolve;
      signal.addEventListener('abort', () => reject(cut()));
      network.onHeld();
    });

  const through = (name) => async (argument, options) => {
    const mishap = network.next.on === name ? network.next.mishap : 'none';
    if (network.next.on === name) network.next = { on: null, mishap: 'none' };
    if (network.offline || mishap === 'lostRequest') throw cut();
    if (mishap === 'repeated') await api[name](argument, options);
    const answer = await api[name](argument, options);
    if (name === 'push') pushes.push(argument);
    // An old request that was stuck somewhere reaches the server after newer ones.
    if (mishap === 'replayed' && pushes.length > 0) await api.push(pushes.shift());
    if (mishap === 'lostAnswer') throw cut();
    if (mishap === 'slow') await hold(options.signal);
    return answer;
  };

  return Object.assign(network, {
    timeoutMs: api.timeoutMs,
    push: through('push'),
    pull: through('pull'),
  });
}
