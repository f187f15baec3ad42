import winston from 'winston';

export type Logger = winston.Logger;

// Only the stack of an error is logged: its other fields can hold row values or request bodies.
const formatErrorStack = winston.format((entry) =>
  entry.error instanceof Error ? { ...entry, error: entry.error.stack } : entry,
);

export function createLogger(
  level: string,
  stream: NodeJS.WritableStream = process.stdout,
): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(
      formatErrorStack(),
      winston.format.timestamp(),
      winston.format.json(),
    ),
    transports: [new winston.transports.Stream({ stream })],
  });
}
