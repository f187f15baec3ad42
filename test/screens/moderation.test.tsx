import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { MAX_HOST_BIO_LENGTH } from '@wayfinch/common';
import { AD, APPLICATION, KAI, SPAM_CASE } from '../inMemoryServer/moderationFixtures.ts';
import { openReply } from './support/assistantSteps';
import { openSettings } from './support/renderApp';
import { createServer, failRoute, serveTwoPages } from './support/serverSetup';
import { pressLabel, pressText } from './support/userActions';
import {
  createModeratorServer,
  openAdMenu,
  openHostForm,
  openSettingsRow,
} from './support/moderationSteps';

describe('host application', () => {
  it('shows the pending state after sending', async () => {
    await openHostForm('I drive tram 28.');

    await pressLabel('Send application');

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' ', 'Write a few words about yourself.'],
    ['too long', 'a'.repeat(MAX_HOST_BIO_LENGTH + 1), 'Keep this to 500 characters.'],
  ])('names the cause when the bio is %s', async (_description, bio, expectedMessage) => {
    await openHostForm(bio);

    await pressLabel('Send application');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the bio when sending fails', async () => {
    const { server } = await openHostForm('I drive tram 28.');
    server.network.isReachable = false;

    await pressLabel('Send application');
    await screen.findByText(/We can't reach Wayfinch/);

    expect(screen.getByLabelText('About you')).toHaveDisplayValue('I drive tram 28.');
  });

  it('asks before leaving an edited form', async () => {
    await openHostForm('I drive tram 28.');

    await pressLabel('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('prefills the form with a rejected application', async () => {
    const server = createServer({ hostStatus: 'rejected' });
    server.moderation.ownApplication = { ...APPLICATION, status: 'rejected' };
    await openSettingsRow('Local host', server);

    await pressLabel('Apply again');

    expect(await screen.findByLabelText('About you')).toHaveDisplayValue(APPLICATION.bio);
  });
});

describe('moderator screen', () => {
  it('is absent from the settings of a traveler', async () => {
    await openSettings(createServer());

    await screen.findByText('Blocked users');

    expect(screen.queryByText('Moderation')).toBeNull();
  });

  it('removes a post after confirmation', async () => {
    const { server } = await openSettingsRow('Moderation', createModeratorServer());

    await pressLabel('Remove');
    await pressLabel('Remove post');
    await screen.findByText('All clear');

    expect(server.moderation.decisions).toEqual([{ action: 'remove' }]);
  });

  it('says when another moderator has already decided', async () => {
    const { server } = await openSettingsRow('Moderation', createModeratorServer());
    failRoute(server, 'POST /moderation/:id/:id/decision', 'NOT_FOUND');

    await pressLabel('Keep');

    expect(await screen.findByText('This was already reviewed or withdrawn.')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const server = createModeratorServer();
    const content = { ...SPAM_CASE.content, paragraphs: ['A later report'] };
    serveTwoPages(server, 'GET /moderation/cases', [
      SPAM_CASE,
      { ...SPAM_CASE, id: randomUUID(), content },
    ]);
    await openSettingsRow('Moderation', server);

    await fireEventAsync(await screen.findByText('Post by Kai'), 'endReached');

    expect(await screen.findByText('A later report')).toBeOnTheScreen();
  });

  it('disables decisions while offline', async () => {
    const { setIsOnline } = await openSettingsRow('Moderation', createModeratorServer());
    await screen.findByText('Post by Kai');

    setIsOnline(false);

    expect(screen.getByLabelText('Keep')).toBeDisabled();
  });

  it('rejects an application with the selected reason', async () => {
    const { server } = await openSettingsRow('Moderation', createModeratorServer());

    await pressLabel('Applications (1)');
    await pressLabel('Reject');
    await pressText('Reads like an ad');
    await screen.findByText('No applications');

    expect(server.moderation.decisions).toEqual([
      { status: 'rejected', rejectionReason: 'promotional' },
    ]);
  });
});

describe('blocked users', () => {
  async function unblockKai() {
    const server = createServer();
    server.moderation.blockedUsers = [KAI];
    await openSettingsRow('Blocked users', server);
    await pressLabel('Unblock Kai');
    return server;
  }

  it('removes an unblocked user from the list', async () => {
    await unblockKai();

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });

  it('blocks the user again on Undo', async () => {
    const server = await unblockKai();
    await screen.findByText('No one is blocked');

    await pressLabel('Undo');
    await screen.findByText('Unblock');

    expect(server.moderation.blockedUsers).toMatchObject([{ id: KAI.id }]);
  });
});

describe('reporting a reply', () => {
  it('says that the reply is shared', async () => {
    await openReply({ kind: 'answer', text: 'Take tram 28.' });

    await pressLabel('Report this reply');

    expect(await screen.findByText(/This reply is shared with our moderators/)).toBeOnTheScreen();
  });
});

describe('ad menu', () => {
  it('explains the targeting', async () => {
    await openAdMenu();

    await pressText('Why this ad?');

    expect(await screen.findByText('Shown in lists about Lisbon')).toBeOnTheScreen();
  });

  it('hides the ad', async () => {
    await openAdMenu();

    await pressText('Hide this ad');
    await screen.findByText("You won't see that ad again.");

    await waitFor(() => expect(screen.queryAllByText(AD.title)).toHaveLength(0));
  });

  it('reports the ad with the selected reason', async () => {
    const { server } = await openAdMenu();

    await pressText('Report this ad');
    await pressText('Spam or a scam');
    await screen.findByText("Thanks. We'll review your report.");

    expect(server.moderation.reports).toEqual([
      { targetType: 'ad', targetId: AD.id, reason: 'spam' },
    ]);
  });
});
