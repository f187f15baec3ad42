import { StyleSheet, View } from 'react-native';
import { BookingCards } from '../../../components/sponsorship/BookingCards';
import { spacing } from '../../../config/theme';
import { CollapsedDay, CollapsedItinerary } from '../itinerary/CollapsedRows';
import { DayHeader } from '../itinerary/DayHeader';
import { ReplyMap } from '../itinerary/ReplyMap';
import { StepRow } from '../itinerary/StepRow';
import { UnresolvedRow } from '../itinerary/UnresolvedRow';
import type { ChatRow } from './buildChatRows';
import { FailureCard, QuotaNotice } from './FailureCard';
import { MentionedPlaceRow, MentionedPlacesMap } from './MentionedPlaces';
import { ReplyFooter } from './ReplyFooter';
import { ReplyProgress } from './ReplyProgress';
import { ReplyText } from './ReplyText';
import { UserBubble } from './UserBubble';

export function ChatRowView({ row }: { row: ChatRow }) {
  switch (row.type) {
    case 'userMessage':
      return <UserBubble text={row.message.text} />;
    case 'progress':
      return <ReplyProgress message={row.message} fetchedStage={row.reply.stage} />;
    case 'failure':
      return <FailureCard errorCode={row.reply.errorCode} retryText={row.message.text} />;
    case 'quotaNotice':
      return <QuotaNotice />;
    case 'replyText':
      return <ReplyText reply={row.reply} />;
    case 'collapsedItinerary':
      return <CollapsedItinerary reply={row.reply} />;
    case 'map':
      // The key resets the selected day when the list recycles this row for another reply.
      return (
        <ReplyMap key={row.reply.id} reply={row.reply} initialDayNumber={row.initialDayNumber} />
      );
    case 'collapsedDay':
      return <CollapsedDay day={row.day} />;
    case 'day':
      return <DayHeader day={row.day} />;
    case 'step':
      return <StepRow step={row.step} number={row.number} isNew={row.isNew} />;
    case 'unresolved':
      return <UnresolvedRow suggestion={row.suggestion} />;
    case 'mentionedPlacesMap':
      return <MentionedPlacesMap key={row.reply.id} mentions={row.reply.mentionedPlaces} />;
    case 'mentionedPlace':
      return <MentionedPlaceRow {...row.mention} />;
    case 'booking':
      return (
        <View style={styles.booking}>
          <BookingCards links={row.links} />
        </View>
      );
    case 'footer':
      return (
        <ReplyFooter
          reply={row.reply}
          requestText={row.message.text}
          hasFollowUps={row.hasFollowUps}
        />
      );
  }
}

const styles = StyleSheet.create({
  booking: { paddingTop: spacing.md, paddingBottom: 6 },
});
