import pino from 'pino';

/** Returns a logger at the most verbose level, and a reader of all that it wrote. */
export function createLogCapture() {
  const lines = [];
  const logger = pino({ level: 'debug' }, { write: line => lines.push(line) });
  return { logger, readLog: () => lines.join('') };
}
