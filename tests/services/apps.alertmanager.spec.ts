import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { installApp } from '@dev/seed/seedApps';
import { assertCommandsExist } from '@dev/stack/processSupervisor';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { getConversationUrl, getMessageRow } from '../support/browser';
import { expect, test } from '../support/fixtures';

test('Prometheus Alertmanager posts a firing and a resolved alert', async ({ backend, openDevice, team }, testInfo) => {
  assertCommandsExist({ 'prometheus-alertmanager': 'the Debian package of that name' });
  const { webhookUrl } = await installApp(backend, team.ana, 'Alertmanager', team.general);
  const page = await openDevice(team.bo, getConversationUrl(team.general));
  const alertmanagerUrl = getServiceUrl(getStackAddress(), 'alertmanager');
  const configurationPath = testInfo.outputPath('alertmanager.yml');
  const configuration = {
    route: { receiver: 'halyard', group_by: ['alertname'], group_wait: '0s', group_interval: '1s' },
    receivers: [{ name: 'halyard', slack_configs: [{ api_url: webhookUrl, send_resolved: true }] }],
  };
  writeFileSync(configurationPath, JSON.stringify(configuration));
  const alertmanager = spawn(
    'prometheus-alertmanager',
    [
      `--config.file=${configurationPath}`,
      `--storage.path=${testInfo.outputPath('data')}`,
      `--web.listen-address=${new URL(alertmanagerUrl).host}`,
      `--web.external-url=${alertmanagerUrl}`,
      '--cluster.listen-address=',
      '--log.level=warn',
    ],
    { stdio: 'inherit' },
  );
  const exit = once(alertmanager, 'exit');
  const postAlert = async (fields) => {
    const labels = { alertname: 'CheckoutErrors', severity: 'critical' };
    const response = await fetch(`${alertmanagerUrl}/api/v2/alerts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify([{ labels, ...fields }]),
    });
    expect(response.status).toBe(200);
  };
  try {
    await expect(() => postAlert({})).toPass();
    await expect(getMessageRow(page, /FIRING/)).toContainText('[FIRING:1] CheckoutErrors (critical)');
    await postAlert({ endsAt: new Date().toISOString() });
    await expect(getMessageRow(page, /RESOLVED/)).toContainText('[RESOLVED] CheckoutErrors (critical)');
  } finally {
    alertmanager.kill();
    await exit;
  }
  expect(await backend.listMessages(team.general)).toMatchObject([
    { kind: 'app', cards: [{ color: '#a30200' }] },
    { kind: 'app', cards: [{ color: '#2eb886' }] },
  ]);
});
