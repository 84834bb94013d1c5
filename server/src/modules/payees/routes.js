export const payeeRoutes = [];
