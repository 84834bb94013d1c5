export const recipientRoutes = [];
