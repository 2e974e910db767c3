import type { AddressInfo } from 'node:net';
import { parseConfig, type OllamaConfig } from './config';
import { findModelDefect, preloadModel } from './recognition/ollama';
import { startServer } from './server';

function logWarning(error: Error): null {
  console.warn(`Warning: ${error.message}`);
  return null;
}

/** Throws for an unsuitable model. An unreachable Ollama only warns, since the other routes work without it. */
async function checkModel(ollama: OllamaConfig): Promise<void> {
  const defect = await findModelDefect(ollama).catch(logWarning);
  if (defect !== null) throw new Error(defect);
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  if (config.ollama) await checkModel(config.ollama);
  const server = await startServer(config);
  const { port } = server.address() as AddressInfo;
  console.log(
    `Sixleaf server listening on ${config.host}:${port}`,
    `(recognition ${config.ollama ? 'on' : 'off'}, USDA ${config.usda ? 'on' : 'off'})`,
  );

  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => server.close(() => process.exit()));
  }
  if (config.ollama) await preloadModel(config.ollama).catch(logWarning);
}

runServer().catch((error: Error) => {
  console.error(`Sixleaf server failed to start: ${error.message}`);
  process.exitCode = 1;
});
