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
  typicalReviewHours: 24,
  supportEmail: 'help@boab.example',
  legal: {
    privacyPolicyUrl: '/dev/legal/privacy',
    termsUrl: '/dev/legal/terms',
    termsVersion: 'sample-1',
    austracRegistrationNumber: 'SAMPLE-000000',
    custodianName: 'Sample Custody Pty Ltd',
    insuranceStatement: 'Sample statement: assets in custody are insured against theft.',
  },
  jobLeaseMs: 30_000,
  trustedProxyCount: 0,
  isSanctionsListRequired: false,
  isStaffSecondFactorRequired: false,
  isRateLimitEnabled: true,
  userRequestsPerMinute: 600,
  isResponseValidationEnabled: false,
};
