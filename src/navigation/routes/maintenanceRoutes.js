export const MAINTENANCE_ROUTES = [];
