import helmet from 'helmet';

/** The headers of Helmet that apply to an API with no HTML. Each one costs every response. */
export function createSecurityHeaders() {
  return [
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    helmet.crossOriginResourcePolicy(),
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
  ];
}
