export const holdingRoutes = [];
