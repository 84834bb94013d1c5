export const passwordRoutes = [];
