export const tradeRoutes = [];
