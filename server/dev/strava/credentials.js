export const CLIENT_ID = '1000';
export const CLIENT_SECRET = 'development';
export const SUBSCRIPTION_ID = 2000;
export const WEBHOOK_SECRET = 'development-webhook-secret';
