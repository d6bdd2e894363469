export const tabRoutes = {};

export const stackRoutes = {};

export const adminRoutes = {};
