export const stackRoutes = {};
