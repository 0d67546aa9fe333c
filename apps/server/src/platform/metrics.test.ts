import { contract } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../test/socket';
import { setUpWorld, startServer } from '../../test/world';

const METRICS_TOKEN = 'a-token-for-the-operator-only';
const world = setUpWorld(() => ({ env: { METRICS_TOKEN } }));
const scrape = (url, token) =>
  fetch(`${url}/metrics`, { headers: token && { authorization: `Bearer ${token}` } });

test('metrics count requests, sockets and jobs, and name nobody', async () => {
  const ada = await world.member('Ada');
  await ada.call(contract.people.get, { params: { id: ada.id } });
  await fetch(`${world.url}/nowhere/${ada.id}`);
  await connect(world.url, ada);
  const metrics = await (await scrape(world.url, METRICS_TOKEN)).text();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'fieldday_http_request_duration_seconds_count{method="GET",route="/users/:id",status="200"} 1',
      'fieldday_sockets 1',
      'fieldday_database_up 1',
      'fieldday_jobs{queue="remove-stored-files",state="failed"} 0',
      'fieldday_job_overdue_seconds{queue="remove-stored-files"} 0',
    ]),
  );
  expect(metrics).not.toContain(ada.id);
});

test('only the operator reads them, and nobody unless a token is set', async () => {
  for (const token of [undefined, 'wrong', (await world.member('Ada')).token])
    expect((await scrape(world.url, token)).status).toBe(401);
  await world.jobsDone();
  const plain = await startServer();
  onTestFinished(() => plain.http.close());
  expect((await scrape(plain.url, METRICS_TOKEN)).status).toBe(404);
});
