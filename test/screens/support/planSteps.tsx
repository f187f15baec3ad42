import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { NewPlan, NewStop, Place, Plan } from '@wayfinch/common';
import type { MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import {
  LISBON_CATHEDRAL,
  SAO_JORGE_CASTLE,
  TIME_OUT_MARKET,
} from '../../inMemoryServer/placeFixtures.ts';
import { FakeMapView } from './FakeMapView';
import { createServerWithPlan, PLAN_ID, PLAN_ROUTE } from './planFixtures';
import { renderApp } from './renderApp';
import { pressLabel, typeText } from './userActions';

export const THREE_PLACES = [SAO_JORGE_CASTLE, LISBON_CATHEDRAL, TIME_OUT_MARKET];

export function createStops(places: Place[], fields: Partial<NewStop> = {}): NewStop[] {
  return places.map((place) => ({ id: randomUUID(), placeId: place.id, ...fields }));
}

export function getNames(places: Place[]): string[] {
  return places.map((place) => place.name);
}

export async function pickValue(fieldName: string, value: string) {
  await pressLabel(new RegExp(`^${fieldName}: `));
  await typeText(`${fieldName} picker`, value);
}

export async function openPlan(fields: Partial<NewPlan> = {}, privatePlaces: Place[] = []) {
  const server = createServerWithPlan(
    { stops: createStops(THREE_PLACES), ...fields },
    privatePlaces,
  );
  const MapView = jest.fn((props: MapViewProps) => <FakeMapView {...props} />);
  const app = await renderApp({ server, adapters: { MapView }, routes: [PLAN_ROUTE] });
  await screen.findByText('Optimize route');

  const getLocalPlan = (): Plan | null | undefined =>
    app.runtime.planStore.getState().plans[PLAN_ID];
  const getStopNames = () => getLocalPlan()?.stops.map((stop) => stop.place.name);
  return { ...app, MapView, getLocalPlan, getStopNames };
}
