/** The security headers of the web app and the API. The sign-in pages tighten them further. */
import type { FastifyHelmetOptions } from '@fastify/helmet';

import { servesHttps, type Settings } from '../settings';

export const securityHeaders = (settings: Settings): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // The local database is WebAssembly in a worker.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'"],
      // react-native-web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      fontSrc: ["'self'"],
      connectSrc: ["'self'"],
      manifestSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
      ...(servesHttps(settings) && { upgradeInsecureRequests: [] }),
    },
  },
  // An opener policy would cut the sign-in popup off from the app.
  crossOriginOpenerPolicy: false,
  crossOriginEmbedderPolicy: false,
  strictTransportSecurity: servesHttps(settings) && { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});
