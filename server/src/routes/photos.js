import { Router } from 'express';

export function createPhotoRouter() {
  return Router();
}
