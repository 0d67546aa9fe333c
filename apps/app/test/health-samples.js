// What the stand-ins for both health stores share.

const PRIORITY = ['own', 'watch', 'phone'];

/** Where sources overlap, only the one of the highest priority counts. */
function mergedSum(samples) {
  const edges = [...new Set(samples.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  let sum = 0;
  for (let index = 1; index < edges.length; index++) {
    const [from, to] = [edges[index - 1], edges[index]];
    const covering = samples.filter(({ start, end }) => start <= from && to <= end);
    const source = PRIORITY.find((name) => covering.some((sample) => sample.from === name));
    for (const { value, start, end } of covering.filter((sample) => sample.from === source))
      sum += (value * (to - from)) / (end - start);
  }
  return sum;
}

/** Without `startedAt`, it ends now. */
function timesOf({ startedAt, durationSec = 1800, pauses = [] }) {
  const elapsedMs = pauses.reduce((sum, [from, to]) => sum + to - from, durationSec) * 1000;
  const start = startedAt ? new Date(startedAt).getTime() : Date.now() - elapsedMs;
  return { start, end: start + elapsedMs, durationSec };
}

module.exports = { mergedSum, timesOf };
