import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import Koa from 'koa';
import helmet from 'koa-helmet';
import type { Settings } from '../settings.ts';

const SELF = "'self'";
const NONE = "'none'";

/** They are the same on every reply, so Helmet writes them once, on a reply that is never sent. */
export function securityHeaders(settings: Settings): Koa.Middleware {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  const writeHeaders = helmet(policyFor(settings));
  void writeHeaders(new Koa().createContext(sample.req, sample), () => Promise.resolve());
  const headers = new Map(
    sample.getHeaderNames().map((name) => [name, String(sample.getHeader(name))]),
  );
  return (http, next) => {
    http.res.setHeaders(headers);
    return next();
  };
}

function policyFor({ PUBLIC_URL, EXPO_PUBLIC_SENTRY_DSN }: Settings): Parameters<typeof helmet>[0] {
  const crashReports = EXPO_PUBLIC_SENTRY_DSN ? [new URL(EXPO_PUBLIC_SENTRY_DSN).origin] : [];
  // Pictures are fetched with the session's token, or shrunk in the page, and shown from memory.
  const inMemory = ['blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // React Native writes its styles into the page, and so does the poster.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, ...inMemory],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        connectSrc: [SELF, ...inMemory, ...crashReports],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // These are for browsers and plug-ins that can't run the app.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    // These guard nothing here, and would lengthen every reply.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
  };
}
