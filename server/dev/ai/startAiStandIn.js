import express from 'express';

import { listenOnLoopback } from '../listenOnLoopback.js';
import { RESPONDERS_BY_MODE } from './responders.js';

const API_KEY = 'development-ai-key';

/**
 * Starts a stand-in for an OpenAI-compatible provider. `PUT /control/mode`
 * selects its answer, and `GET /control/last-request` returns what it was sent.
 */
export async function startAiStandIn() {
  let mode = 'valid';
  let lastRequest = null;
  const app = express().use(express.json());

  app.post('/v1/chat/completions', (request, response) => {
    if (request.get('authorization') !== `Bearer ${API_KEY}`) {
      response.status(401).json({ error: { code: 'invalid_api_key' } });
      return;
    }
    lastRequest = request.body;
    RESPONDERS_BY_MODE[mode](response);
  });

  app.put('/control/mode', (request, response) => {
    const modes = Object.keys(RESPONDERS_BY_MODE);
    if (!modes.includes(request.body?.mode)) {
      response
        .status(400)
        .json({ message: `mode must be one of ${modes.join(', ')}.` });
      return;
    }
    mode = request.body.mode;
    response.json({ mode });
  });

  app.get('/control/last-request', (request, response) => {
    response.json(lastRequest);
  });

  const { url, stop } = await listenOnLoopback(app);
  const environment = {
    AI_BASE_URL: `${url}/v1`,
    AI_MODEL: 'stand-in',
    AI_API_KEY: API_KEY,
  };
  return { url, environment, stop };
}
