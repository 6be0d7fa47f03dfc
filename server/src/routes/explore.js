import { Router } from 'express';

export function createExploreRouter() {
  return Router();
}
