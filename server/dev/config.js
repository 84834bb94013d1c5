/** The dev counterpart of `createConfig` in src/config.js. */
export const devConfig = {
  // A phone on the network and a browser on this computer reach the API at different addresses.
  getPublicUrl: (request) => `${request.protocol}://${request.host}`,
  documentEncryptionKey: Buffer.alloc(32, 'boab-dev'),
  app: {
    minimumVersion: '1.0.0',
    appStoreUrl: 'https://apps.apple.com',
    playStoreUrl: 'https://play.google.com',
  },
  legal: { austracRegistrationNumber: null, custodianName: null, insuranceStatement: null },
  typicalReviewHours: 24,
  jobLeaseMs: 30_000,
  trustedProxyCount: 0,
  isSanctionsListRequired: false,
  isRateLimitEnabled: true,
  userRequestsPerMinute: 600,
  isResponseValidationEnabled: false,
};
