export const otcRoutes = [];
