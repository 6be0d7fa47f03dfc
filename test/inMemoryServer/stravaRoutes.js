export const stravaRoutes = {};
