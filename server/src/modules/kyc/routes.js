export const kycRoutes = [];
