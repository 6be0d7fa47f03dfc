export const BIKE_ROUTES = [];
