export const FEEDBACK_ROUTES = [];
