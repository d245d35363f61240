import { DEFAULT_DEV_API_PORT } from '../getDevApiUrl';
import { startDevServer } from './startDevServer';

startDevServer({
  port: Number(process.env.PORT || DEFAULT_DEV_API_PORT),
  // Node listens on every interface when the host is an empty string.
  host: process.env.HOST || undefined,
  environment: { LOG_LEVEL: 'warn', ...process.env },
}).then(
  ({ url }) => console.log(`Dev API with fake stores listening on ${url}`),
  (error: Error) => {
    console.error(`The dev API failed to start: ${error.message}`);
    process.exitCode = 1;
  },
);
