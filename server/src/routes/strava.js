import { Router } from 'express';

export function createStravaRouter() {
  return Router();
}
