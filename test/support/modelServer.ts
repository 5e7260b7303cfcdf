import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { languageModelFrom } from '../../functions/src/languageModel';

/** A chat-completions server on loopback. It never responds when `content` is null. */
export async function startModelServer(content) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push(await text(request));
    if (content === null) return;
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { requests, languageModel: languageModelFrom({ LANGUAGE_MODEL_URL: url }) };
}
