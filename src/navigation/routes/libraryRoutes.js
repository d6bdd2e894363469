export const tabRoutes = {};

export const stackRoutes = {};
