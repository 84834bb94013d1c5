export const activityRoutes = [];
