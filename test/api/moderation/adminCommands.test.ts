import { registerModerationCommands } from '@wayfinch/backend/src/cli/moderation.commands.ts';
import { Command } from 'commander';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { decideFirstCase, postReport } from '../../support/moderationRequests.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();

async function runCommand(...commandArguments: string[]): Promise<void> {
  const program = new Command();
  registerModerationCommands(program, (action) => action(server.dependencies));
  await program.parseAsync(commandArguments, { from: 'user' });
}

beforeEach(() => {
  vi.spyOn(console, 'log').mockReturnValue();
});

describe('the moderation commands', () => {
  it('grants the role by email in any letter case', async () => {
    const user = await createUser(server);

    await runCommand('grant-moderator', user.email.toUpperCase());

    expect((await user.api.get('/moderation/cases')).status).toBe(200);
  });

  it('revokes the role from a running session', async () => {
    const user = await createUser(server, { isModerator: true });

    await runCommand('revoke-moderator', user.email);

    expect((await user.api.get('/moderation/cases')).status).toBe(403);
  });

  it('names an unknown email', async () => {
    await expect(runCommand('grant-moderator', 'unknown@example.com')).rejects.toThrow(
      'No user has the email unknown@example.com',
    );
  });

  it('restores a removed profile', async () => {
    const moderator = await createUser(server, { isModerator: true });
    const user = await createUser(server);
    await postReport(moderator, { targetType: 'profile', targetId: user.id });
    await decideFirstCase(moderator, 'remove');

    await runCommand('restore-profile', user.email);

    expect((await moderator.api.get(`/profiles/${user.id}`)).status).toBe(200);
  });
});
