export const marketsRoutes = [];
