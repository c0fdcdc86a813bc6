import '@/index';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { keyValue } from '@/lib/storage/key-value';
import { device } from '@/lib/sync/device';
import { enqueueComment } from '@/lib/sync/enqueue';
import { draft, route, toUser } from '../../../server/test/support/office';
import { newOffice } from './support/app';
import { network } from './support/network';

const runTask = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<BackgroundTaskResult>;

test('with no screen open, the background task sends the queue and stores what arrived', async () => {
  const { clerk, manager } = await newOffice();
  const { id } = await route(clerk, await draft(clerk, { title: 'Arrived overnight' }), [toUser(manager)]);
  await device.start();
  await device.setServerUrl(manager.url);
  await device.signIn(
    await manager.post('/auth/login', { email: manager.email, password: manager.password }),
  );
  network.disconnect();
  await enqueueComment({ type: 'document', id }, 'Written on the train');
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);

  network.connected = true;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(await clerk.all(`/comments?parentType=document&parentId=${id}`)).toMatchObject([
    { text: 'Written on the train' },
  ]);
  const keys = await keyValue.keys();
  expect(keys.filter((key) => key.includes('/queue/'))).toEqual([]);
  expect((await keyValue.read(keys)).join()).toContain('Arrived overnight');
});
