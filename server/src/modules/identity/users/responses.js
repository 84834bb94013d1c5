export function formatUser(user) {
  return {
    id: user.id,
    authSubject: user.authSubject,
    email: user.email,
    role: user.role,
    kycStatus: user.kycStatus,
    kycRejectReason: user.kycRejectReason,
    handle: user.handle,
    walletId: user.walletId,
    legalName: user.legalName,
    language: user.language,
    isPushEnabled: user.isPushEnabled,
    isEmailConfirmed: user.isEmailConfirmed,
    isEmailEnabled: user.isEmailEnabled,
    isFrozen: user.isFrozen,
    createdAt: user.createdAt,
  };
}
