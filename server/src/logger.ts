import {pino, type DestinationStream, type Logger} from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A PostgreSQL error's `detail` and `where` quote row values, and pg attaches the client with its password.
  return pino({level, redact: {paths: ['err.detail', 'err.where', 'err.client'], remove: true}}, destination);
}
