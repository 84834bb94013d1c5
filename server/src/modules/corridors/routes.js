export const corridorRoutes = [];
