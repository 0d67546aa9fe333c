import { readOptions } from './options';
import { reportOf } from './report';
import { runOn } from './run';

// Ending through `exit` lets the stage stop what it started.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));

try {
  const options = readOptions();
  let hasFailed = false;
  for (const database of options.databases) {
    const outcome = await runOn(database, options);
    await new Promise((written) => process.stdout.write(`\n${reportOf(outcome)}\n\n`, written));
    hasFailed ||= Object.values(outcome.problems).flat().length > 0;
  }
  process.exit(hasFailed ? 1 : 0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
