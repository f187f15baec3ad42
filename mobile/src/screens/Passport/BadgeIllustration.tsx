import type { Badge } from '@wayfinch/common';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { badgeIllustrations } from './badgeIllustrations';

export function BadgeIllustration({ badge, size }: { badge: Badge; size: number }) {
  return (
    <Illustration
      name={badgeIllustrations[badge.code]}
      size={size}
      style={badge.earnedAt === null && styles.unearned}
    />
  );
}

const styles = StyleSheet.create({
  unearned: { opacity: 0.38 },
});
