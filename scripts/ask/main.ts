// Reads one JSON request a line from stdin and prints one JSON answer a line.
import { execSync } from 'node:child_process';
import { createInterface } from 'node:readline';

const REQUEST_KINDS = ['verse', 'search', 'similar', 'topics'];

interface HandlerModule {
  answerRequest: (request: object) => unknown;
}

async function answerLine(line: string): Promise<unknown> {
  try {
    const request = JSON.parse(line) as object;
    const kind = REQUEST_KINDS.find((key) => key in request);
    if (!kind) return { error: `request must have one of the keys ${REQUEST_KINDS.join(', ')}` };
    // Handlers read generated content on import, so they are imported after the content build.
    const { answerRequest } = (await import(`./handlers/${kind}.ts`)) as HandlerModule;
    return answerRequest(request);
  } catch (error) {
    return { error: (error as Error).message };
  }
}

async function runRequestLoop(): Promise<void> {
  // The build's output is captured so that stdout holds answers only.
  execSync('npm run -s content', { stdio: ['ignore', 'pipe', 'pipe'], encoding: 'utf8' });
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') console.log(JSON.stringify(await answerLine(line)));
  }
}

void runRequestLoop();
