import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { runServer } from './run-server.ts';

const dependencies = createDependencies(parseConfig(process.env));
await runServer(createApp(dependencies), dependencies);
