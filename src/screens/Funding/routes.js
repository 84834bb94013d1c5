export const fundingRoutes = [];
