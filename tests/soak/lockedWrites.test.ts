import { delay, range } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { EMPTY_MESSAGE_CONTENT, getMessagesPath } from '@domain/messages/message';
import { editMessage } from '@/services/messages/messageStore';
import { createTeam } from '@dev/seed/team';
import { backend } from '../support/functions';
import { startFaultProxy } from './faultProxy';
import { startClient } from './soakClient';
import { createMessageWriter } from '@/services/messages/messageStore';
jest.mock('expo-network', () => ({}));
setLogLevel('silent');
test('probe', async () => {
  const { ana, general } = await createTeam(backend);
  const ids = await backend.insertMessages(
    general,
    range(100).map((i) => ({ authorId: ana.userId, text: `m${i}`, createdAt: Date.now() - 1e7 + i * 60000 })),
  );
  const proxy = await startFaultProxy();
  const client = await startClient({ account: ana, key: general, proxy });
  await delay(3000);
  const { firestore } = backend.dependencies;
  const ref = (id) => firestore.doc(`${getMessagesPath(general)}/${id}`);
  let write, page, later;
  await firestore.runTransaction(async (t) => {
    await t.get(ref('pending1'));
    write = createMessageWriter(client.firebase).writeMessage({
      ...general,
      id: 'pending1',
      parentId: null,
      authorId: ana.userId,
      content: { ...EMPTY_MESSAGE_CONTENT, text: 'x' },
    });
    await delay(500);
    page = await client.replica.reader.fetchPage({ parentId: null, direction: 'older', from: null, count: 30 });
    await delay(6000);
    later = await backend.insertMessage(general, { authorId: ana.userId, text: 'later' });
  });
  await write;
  const stored = await backend.readMessage(general, 'pending1');
  console.log(
    'PROBE',
    page.messages.length,
    page.isFull,
    'stamp minus earlier-committed stamp',
    stored.updatedAt - later.updatedAt,
    'commit - stamp',
    (await ref('pending1').get()).updateTime.toMillis() - stored.updatedAt,
  );
  await client.stop();
  await proxy.close();
});
