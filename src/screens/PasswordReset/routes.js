export const passwordResetRoutes = [];
