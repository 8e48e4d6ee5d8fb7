// The phone's connection, and a real support server on loopback behind it.
import NetInfo from '@react-native-community/netinfo';
import { once } from 'node:events';
import fs from 'node:fs';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { messagesIn } from '../../support-server/inbox';
import { createSupportServer } from '../../support-server/server';

let server = null;
let isOnline = true;

const inbox = () => phoneStorage.path('inbox');

export const receivedMessages = () => messagesIn(inbox());

export function setOnline(isConnected) {
  isOnline = isConnected;
  NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected });
}

export async function startNetwork() {
  isOnline = true;
  fs.mkdirSync(inbox());
  server = createSupportServer(inbox()).on('connection', (socket) => isOnline || socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SUPPORT_URL = `http://127.0.0.1:${server.address().port}/`;
}

export const stopNetwork = () => server.close();
