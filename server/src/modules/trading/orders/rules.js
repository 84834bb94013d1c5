export const ORDER_RULES = { ttlDays: 30, maximumOpenCount: 50 };
