export const stackRoutes = {};

export const adminRoutes = {};
