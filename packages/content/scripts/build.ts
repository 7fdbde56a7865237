// Runs every module in steps/. Each step reads the sources and writes its own generated files.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readSources, type Sources } from './sources';

interface StepModule {
  runStep: (sources: Sources) => void | Promise<void>;
}

async function buildContent(): Promise<void> {
  const sources = readSources();
  for (const fileName of readdirSync(path.join(__dirname, 'steps'))) {
    const { runStep } = (await import(`./steps/${fileName}`)) as StepModule;
    await runStep(sources);
  }
}

void buildContent();
