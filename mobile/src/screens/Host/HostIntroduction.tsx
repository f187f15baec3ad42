import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors, gradients } from '../../config/theme';
import { HostHeading, type HostCover } from './HostHeading';

const COVER: HostCover = {
  gradient: gradients.sunset,
  illustrations: ['house', 'wavingHand', 'map'],
};

const BENEFITS = [
  { name: 'badge', icon: 'shield-checkmark', iconColor: colors.accent },
  { name: 'filter', icon: 'people', iconColor: colors.pink },
  { name: 'profile', icon: 'chatbubbles', iconColor: colors.success },
] as const;

export function HostIntroduction() {
  const { t } = useTranslation('moderation');

  return (
    <>
      <HostHeading cover={COVER} title={t('host.intro.title')} message={t('host.intro.message')} />
      <ListGroup footnote={t('host.intro.footnote')}>
        {BENEFITS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            title={t(`host.intro.${name}.title`)}
            subtitle={t(`host.intro.${name}.subtitle`)}
            {...iconProps}
          />
        ))}
      </ListGroup>
    </>
  );
}
