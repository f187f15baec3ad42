import { connectSocket, type TestSocket } from './connectSocket.ts';
import type { TestApi } from './createTestServer.ts';
import type { TestUser } from './createUser.ts';

export async function joinFolderRoom(
  server: TestApi,
  user: TestUser,
  folder: { id: string },
): Promise<TestSocket> {
  const socket = await connectSocket(server, user.token);
  await socket.emitWithAck('folder:join', { folderId: folder.id });
  return socket;
}
