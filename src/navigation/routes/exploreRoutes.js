export const EXPLORE_ROUTES = [];
