export const recipientsRoutes = [];
