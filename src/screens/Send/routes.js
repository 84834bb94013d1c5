export const sendRoutes = [];
