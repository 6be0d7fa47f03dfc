export const GUIDE_ROUTES = [];
