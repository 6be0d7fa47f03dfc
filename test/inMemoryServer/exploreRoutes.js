export const exploreRoutes = {};
