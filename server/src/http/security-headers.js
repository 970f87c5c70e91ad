import helmet from 'helmet';

const PERMISSIONS_POLICY = 'camera=(self), microphone=(self), display-capture=(), geolocation=(), payment=(), usb=()';

const DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'none'"],
  // A blob: frame inherits this policy, so it must admit this page as its ancestor and the PDF viewer as its object.
  frameAncestors: ["'self'"],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  imgSrc: ["'self'", 'data:'],
  mediaSrc: ['https:'],
  scriptSrc: ["'self'"],
  // react-native-web and React Navigation add style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
};

export function createSecurityHeaders() {
  return [
    helmet({ contentSecurityPolicy: { directives: DIRECTIVES, useDefaults: false } }),
    (_request, response, next) => {
      response.set('Permissions-Policy', PERMISSIONS_POLICY);
      next();
    },
  ];
}
