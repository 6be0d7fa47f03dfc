export const KNOW_HOW_ROUTES = [];
