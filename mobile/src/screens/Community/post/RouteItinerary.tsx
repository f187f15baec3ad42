import { estimateTravelLeg, type SharedRoute } from '@wayfinch/common';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { LegRow } from '../../../components/LegRow';
import { RouteMap } from '../../../components/map/RouteMap';
import { SectionHeader } from '../../../components/SectionHeader';
import { getDayColor, spacing } from '../../../config/theme';
import { usePlanTexts } from '../../../hooks/usePlanTexts';
import { useCommunityTexts } from '../useCommunityTexts';
import { groupStopsByDay } from './groupStopsByDay';
import { PostPlaceRow } from './PostPlaceRow';

type PublicRoute = Pick<SharedRoute, 'overview' | 'stops'>;

interface RouteItineraryProps extends PublicRoute {
  /** Shown beside the title. */
  action?: ReactNode;
}

/** The map and the stops of a shared route, one day at a time. */
export function RouteItinerary({ overview, stops, action }: RouteItineraryProps) {
  const { t } = useTranslation('community');
  const { formatRouteSummary } = useCommunityTexts();
  const { formatDayName } = usePlanTexts();
  const [dayIndex, setDayIndex] = useState(0);
  const days = groupStopsByDay(stops);
  const day = days[dayIndex] ?? days[0];
  if (!day) return null;

  const mapStops = day.stops.map(({ place }, index) => ({ ...place, id: String(index) }));

  return (
    <View style={styles.itinerary}>
      <Card isPadded={false} style={styles.map}>
        <RouteMap
          label={t('route.mapLabel', { title: overview.title })}
          days={[{ ...day, stops: mapStops }]}
          isInteractive={false}
        />
      </Card>
      <SectionHeader
        title={overview.title}
        subtitle={formatRouteSummary(overview)}
        trailing={action}
      />
      {days.length > 1 && (
        <ChipRow role="tablist" style={styles.dayTabs}>
          {days.map(({ dayNumber }, index) => (
            <Chip
              key={index}
              role="tab"
              label={formatDayName(dayNumber)}
              dayColor={getDayColor(dayNumber)}
              isSelected={dayNumber === day.dayNumber}
              onPress={() => setDayIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <View style={day.dayNumber === null && styles.ideas}>
        <DayStops overview={overview} stops={day.stops} />
      </View>
    </View>
  );
}

function DayStops({ overview, stops }: PublicRoute) {
  return stops.map(({ place, dayNumber, legTravelMode }, index) => {
    const previousStop = stops[index - 1];
    const travelMode = legTravelMode ?? overview.travelMode;
    return (
      <Fragment key={index}>
        {previousStop && dayNumber !== null && (
          <LegRow {...estimateTravelLeg(previousStop.place, place, travelMode)} />
        )}
        <PostPlaceRow place={place} number={index + 1} numberColor={getDayColor(dayNumber)} />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  itinerary: { gap: spacing.md },
  map: { height: 220, pointerEvents: 'none' },
  dayTabs: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  ideas: { gap: spacing.sm },
});
