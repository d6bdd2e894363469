/** The first route of each group is its initial screen. */
export const signedOutRoutes = {};

export const joinRoutes = {};
