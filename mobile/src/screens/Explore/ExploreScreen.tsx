import type BottomSheet from '@gorhom/bottom-sheet';
import type { Area, Destination, Place, PlaceCategory } from '@wayfinch/common';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewport } from '../../adapters/mapView';
import { Button } from '../../components/Button';
import { AddToPlanSheet } from '../../components/places/AddToPlanSheet';
import { shadows } from '../../config/theme';
import { useDestinations } from '../../hooks/useDestinations';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useWatchedLocation } from '../../hooks/useWatchedLocation';
import { useRootNavigation } from '../../navigation/routes';
import type { MapPosition } from '../../utils/mapCamera';
import { CategoryChips } from './CategoryChips';
import { DestinationGrid } from './DestinationGrid';
import { DrawerPlaceholder } from './DrawerPlaceholder';
import { EmptyArea } from './EmptyArea';
import { ExploreBanner } from './ExploreBanner';
import { DRAWER_INDEX, ExploreDrawer } from './ExploreDrawer';
import { ExploreMap } from './ExploreMap';
import { ExploreSearch } from './ExploreSearch';
import { isInBounds } from './isInBounds';
import { LocateButton } from './LocateButton';
import { QuickAddButton } from './QuickAddButton';
import { useDrawerHeading } from './useDrawerHeading';
import { useDrawerIndex } from './useDrawerIndex';
import {
  getAreaPosition,
  MIN_PLACE_ZOOM,
  NEIGHBORHOOD_ZOOM,
  useExploreCamera,
} from './useExploreCamera';
import { usePlaceSelection } from './usePlaceSelection';
import { useQuickAdd } from './useQuickAdd';
import { useRouteFocus } from './useRouteFocus';
import { useViewportPlaces } from './useViewportPlaces';
import { ViewportPlaceList } from './ViewportPlaceList';

export function ExploreScreen() {
  const { t } = useTranslation('explore');
  const navigation = useRootNavigation();
  const openPlace = useOpenPlace();
  const quickAdd = useQuickAdd();
  const userLocation = useWatchedLocation();
  const { camera, moveCamera } = useExploreCamera(userLocation);
  const sheetRef = useRef<BottomSheet>(null);
  const drawer = useDrawerIndex(sheetRef, DRAWER_INDEX.default);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [category, setCategory] = useState<PlaceCategory>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const isWorldView = viewport !== null && viewport.zoom < MIN_PLACE_ZOOM && !category;
  const placeBounds = isWorldView ? undefined : viewport?.bounds;
  const isUserInView = Boolean(
    userLocation && placeBounds && isInBounds(userLocation, placeBounds),
  );
  const { data: destinations } = useDestinations();
  const { data: result, error, refetch } = useViewportPlaces(placeBounds, category);
  const selection = usePlaceSelection(result?.items ?? [], placeBounds);
  const heading = useDrawerHeading(isWorldView, isUserInView, result);

  function showPosition(position: MapPosition) {
    moveCamera(position);
    sheetRef.current?.snapToIndex(DRAWER_INDEX.default);
  }

  function focusArea(area: Area | Destination) {
    showPosition(getAreaPosition(area));
  }

  function focusPlace(place: Place) {
    setCategory(undefined);
    selection.selectOnMap(place);
    showPosition({ center: place, zoom: NEIGHBORHOOD_ZOOM });
  }

  function handlePinPress(place: Place) {
    if (place.id === selection.selectedPlace?.id) return openPlace(place);
    selection.selectOnMap(place);
    sheetRef.current?.snapToIndex(DRAWER_INDEX.default);
  }

  function handleRowPress(place: Place) {
    selection.selectInList(place);
    openPlace(place);
  }

  function handleSearchResultPress(place: Place) {
    focusPlace(place);
    openPlace(place);
  }

  function handleCategoryChange(nextCategory: PlaceCategory | undefined) {
    setCategory(nextCategory);
    selection.clearSelection();
  }

  useRouteFocus(focusPlace, focusArea);

  function renderDrawerContent() {
    if (isWorldView) return <DestinationGrid variant="featured" center={viewport.center} />;
    if (!viewport || !result) return <DrawerPlaceholder error={error} onRetry={refetch} />;
    if (selection.orderedPlaces.length === 0) {
      return (
        <EmptyArea
          center={viewport.center}
          areaName={result.area?.name}
          isFiltered={category !== undefined}
          onClearFilter={() => setCategory(undefined)}
        />
      );
    }
    return (
      <ViewportPlaceList
        places={selection.orderedPlaces}
        selectedPlaceId={selection.selectedPlace?.id}
        userLocation={userLocation}
        category={category}
        destinationId={result.area?.destinationId ?? undefined}
        isDestinationLinkFirst={!isUserInView && !selection.hasMapSelection}
        renderAction={(place) => <QuickAddButton place={place} quickAdd={quickAdd} />}
        onPressPlace={handleRowPress}
      />
    );
  }

  const controls = (
    <>
      <LocateButton onLocate={(center) => moveCamera({ center, zoom: NEIGHBORHOOD_ZOOM })} />
      <Button
        label={t('askAssistant')}
        icon="sparkles"
        onPress={() => navigation.navigate('Assistant')}
        style={styles.assistantButton}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <View aria-hidden={isSearchOpen} style={styles.screen}>
        <ExploreMap
          camera={camera}
          viewport={viewport}
          userLocation={userLocation}
          places={result?.items}
          destinations={isWorldView ? destinations : undefined}
          selectedPlace={selection.selectedPlace}
          isDrawerCollapsed={drawer.index === DRAWER_INDEX.collapsed}
          onViewportChange={setViewport}
          onMoveCamera={moveCamera}
          onPressPlace={handlePinPress}
          onPress={selection.clearSelection}
        />
        <ExploreBanner />
        <ExploreDrawer sheetRef={sheetRef} controls={controls} {...drawer} {...heading}>
          {renderDrawerContent()}
        </ExploreDrawer>
      </View>
      <ExploreSearch
        isOpen={isSearchOpen}
        mapCenter={isWorldView ? null : (viewport?.center ?? null)}
        userLocation={userLocation}
        onOpenChange={setIsSearchOpen}
        onSelectPlace={handleSearchResultPress}
        onSelectArea={focusArea}
      >
        <CategoryChips value={category} onChange={handleCategoryChange} />
      </ExploreSearch>
      {quickAdd.sheetProps && <AddToPlanSheet {...quickAdd.sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  assistantButton: { minWidth: 172, boxShadow: shadows.primaryGlow },
});
