/** Sent with every reply. A route that serves other content sets its own policy over these. */
export const SECURITY_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join('; '),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
};

export const HTTPS_ONLY_HEADERS = {'strict-transport-security': 'max-age=31536000'};
