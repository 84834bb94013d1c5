import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSanctionsListGateway } from '../../src/gateways/sanctionsList.js';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';
import { describeList, refreshList } from '../../src/modules/identity/sanctions/listService.js';
import { readWorkbook } from '../../src/modules/identity/sanctions/workbook.js';
import { runScript } from '../support/processes.js';
import { buildListFile, buildWorkbook } from '../support/sanctions.js';
import { startIsolatedServer } from '../support/testServer.js';

/** Returns `download(status, body)`, which runs the job a day later against that response. */
async function startPublisher({ context, clock }) {
  const reply = {};
  const app = express().get('/', (_request, response) =>
    response.status(reply.status).send(reply.body),
  );
  const httpServer = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  onTestFinished(() => stopHttpServer(httpServer));
  const sanctions = createSanctionsListGateway({
    url: `http://127.0.0.1:${httpServer.address().port}/`,
  });

  return (status, body, { hours = 24 } = {}) => {
    Object.assign(reply, { status, body });
    clock.advanceBy({ hours });
    return refreshList({ ...context, gateways: { sanctions } });
  };
}

async function listAlerts(server) {
  const operator = await server.createOperator();
  return (await operator.get('/operator/cases').query({ queue: 'sanctions' })).body.items;
}

describe('readWorkbook', () => {
  it('finds columns by header, and groups scattered aliases under their primary name', async () => {
    const file = await buildWorkbook([
      ['Name Type', 'Alias Strength', 'Name of Individual or Entity', 'Date of Birth', 'Reference'],
      ['Alias', 'Weak', 'The\u00A0Baker', null, '101a'],
      ['Primary Name', null, 'Vulgaria Freight', null, '102'],
      [null, null, null, null, null],
      ['Primary Name', null, 'Zoltan_x000D_\nMarzipanov ', 1968, 101],
    ]);

    expect(await readWorkbook(file)).toMatchObject([
      {
        reference: '101',
        birthDates: '1968',
        names: [
          { text: 'Zoltan Marzipanov', isWeak: false },
          { text: 'The Baker', isWeak: true },
        ],
      },
      { reference: '102' },
    ]);
  });
});

describe('the download', () => {
  it('replaces the list once a day', async () => {
    const server = await startIsolatedServer();
    const download = await startPublisher(server);

    await download(200, await buildListFile(50));
    await download(200, await buildListFile(60), { hours: 23 });

    expect((await describeList(server.context)).entryCount).toBe(50);
  });

  it.each([
    ['a refusal', 403, () => 'Forbidden'],
    ['a web page', 200, () => '<html></html>'],
    ['a much shorter list', 200, () => buildListFile(20)],
  ])('keeps the previous list and alerts after %s', async (_description, status, buildBody) => {
    const server = await startIsolatedServer();
    const download = await startPublisher(server);
    await download(200, await buildListFile(50));

    await expect(download(status, await buildBody())).rejects.toThrow();

    expect((await describeList(server.context)).entryCount).toBe(50);
    expect(await listAlerts(server)).toMatchObject([{ type: 'sanctions_list' }]);
  });

  it('ends the alert when it next succeeds', async () => {
    const server = await startIsolatedServer();
    const download = await startPublisher(server);
    await expect(download(503, '')).rejects.toThrow('HTTP 503');

    await download(200, await buildListFile(50));

    expect(await listAlerts(server)).toEqual([]);
  });
});

describe('sanctions:import', () => {
  async function importFile({ databaseUrl }, entryCount, options = []) {
    const directory = await mkdtemp(join(tmpdir(), 'boab-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'list.xlsx');
    await writeFile(path, await buildListFile(entryCount));
    return runScript('src/commands/importSanctions.js', {
      environment: { DATABASE_URL: databaseUrl },
      scriptArguments: [path, ...options],
    });
  }

  it('loads a file, and a much shorter one only with --force', async () => {
    const server = await startIsolatedServer();
    await importFile(server, 50);

    const refusal = await importFile(server, 5);
    await importFile(server, 6, ['--force']);

    expect(refusal).toEqual({ exitCode: 1, output: expect.stringContaining('down from 50') });
    expect((await describeList(server.context)).entryCount).toBe(6);
  });
});
