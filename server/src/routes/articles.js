import { Router } from 'express';

export function createArticleRouter() {
  return Router();
}
