import { Router } from 'express';

export function createFactoryRouter() {
  return Router();
}
