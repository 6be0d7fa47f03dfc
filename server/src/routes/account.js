import { Router } from 'express';

export function createAccountRouter() {
  return Router();
}
