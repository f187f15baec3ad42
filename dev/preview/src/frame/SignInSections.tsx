import { ListGroup } from '@wayfinch/mobile/src/components/ListGroup';
import { ListRow } from '@wayfinch/mobile/src/components/ListRow';
import { CopyRow } from './CopyRow';
import { useDevList } from './useDevList';

const INBOX_POLL_INTERVAL_MS = 1000;

export function TestLoginsSection() {
  const logins = useDevList<{ email: string; displayName: string; description: string }>(
    '/dev/logins',
  );

  return (
    <ListGroup title="Test logins" footnote="Any other address creates a new account.">
      {logins.map(({ email, displayName, description }) => (
        <CopyRow key={email} title={email} subtitle={`${displayName} · ${description}`} />
      ))}
    </ListGroup>
  );
}

export function LatestCodeSection() {
  const [latestEmail] = useDevList<{ to: string; text: string }>(
    '/dev/emails',
    INBOX_POLL_INTERVAL_MS,
  );
  const code = latestEmail?.text.match(/\d{6}/)?.[0];

  return (
    <ListGroup title="Latest code">
      {code ? (
        <CopyRow title={code} subtitle={`Sent to ${latestEmail.to}`} />
      ) : (
        <ListRow title="No code yet" subtitle="Enter an email address in the app." />
      )}
    </ListGroup>
  );
}
