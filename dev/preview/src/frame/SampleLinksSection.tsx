import { ListGroup } from '@wayfinch/mobile/src/components/ListGroup';
import { ListRow } from '@wayfinch/mobile/src/components/ListRow';
import { simulateShare } from '../previewShareReceiver';
import { CopyRow } from './CopyRow';
import { useDevList } from './useDevList';

export function SampleLinksSection() {
  const links = useDevList<{ url: string; description: string }>('/dev/links');
  const [firstLink] = links;

  return (
    <ListGroup
      title="Sample links for Import"
      footnote="The dev server contacts no platform, so other links fail. Screenshots and text pasted with a link are read for real."
    >
      {links.map(({ url, description }) => (
        <CopyRow key={url} title={description} subtitle={new URL(url).host} copiedText={url} />
      ))}
      {firstLink && (
        <ListRow
          icon="share-outline"
          title="Share the first link to the app"
          onPress={() => simulateShare(firstLink.url)}
        />
      )}
    </ListGroup>
  );
}
