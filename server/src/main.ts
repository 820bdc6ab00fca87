import { createServer } from './http/createServer';
import { registerRoutes } from './http/registerRoutes';
import { createOcrEngine } from './ocr/createOcrEngine';
import { readSettings } from './readSettings';
import { createApiSpeechEngine } from './speech/createApiSpeechEngine';
import { createPocketSphinxEngine } from './speech/pocketsphinx/createPocketSphinxEngine';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const server = createServer(settings);
  const ocrEngine = await createOcrEngine(settings.workerCount, server.log);
  const speechEngine =
    settings.transcriptionApi === null
      ? await createPocketSphinxEngine(settings, server.log)
      : createApiSpeechEngine(settings.transcriptionApi);
  await registerRoutes(server, { settings, ocrEngine, speechEngine });

  // Requests in progress finish first, and so remove their temporary files.
  server.addHook('onClose', () => ocrEngine.close());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
  await server.listen({ host: settings.host, port: settings.port });
}

startServer().catch((error: Error) => {
  console.error(`The server could not start: ${error.message}`);
  process.exit(1);
});
