/** Tells the owner when a proxy seems to be in front and the server has not been told. */
import type { FastifyInstance } from 'fastify';

const FORWARDING_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

export function warnOfUntrustedProxy(app: FastifyInstance) {
  let warned = false;
  app.addHook('onRequest', ({ headers, socket }, _reply, done) => {
    if (!warned && FORWARDING_HEADERS.some((name) => name in headers)) {
      warned = true;
      app.log.warn(
        { remoteAddress: socket.remoteAddress },
        "A request came with a proxy's headers, but TRUST_PROXY is not set. If this address is " +
          'your proxy, set TRUST_PROXY to it: until then, all visitors share its limits.',
      );
    }
    done();
  });
}
