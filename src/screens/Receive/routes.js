export const receiveRoutes = [];
