import { GeofencingEventType, type LocationObject, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationEvent } from '../adapters/backgroundLocation';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME, TRIP_TASK_NAME } from './taskNames';
import { toLocationSample } from './toLocationSample';

interface GeofenceTaskData {
  eventType: GeofencingEventType;
  region: LocationRegion & { identifier: string };
}

function toGeofenceEvent({ eventType, region }: GeofenceTaskData): LocationEvent {
  const type = eventType === GeofencingEventType.Enter ? 'enter' : 'exit';
  return { type, geofenceId: region.identifier };
}

function toSamplesEvent({ locations }: { locations: LocationObject[] }): LocationEvent {
  return { type: 'samples', samples: locations.map(toLocationSample) };
}

/** Must run at module scope: the system can start the app for a task and mount no component. */
export function registerBackgroundTasks(runtime: AppRuntime): void {
  const { adapters, locationStore, proximityStore } = runtime;

  async function handleEvent(event: LocationEvent): Promise<void> {
    await runtime.sessionRestored;
    const { permissions, refreshPermissions } = locationStore.getState();
    if (!permissions) await refreshPermissions();
    await proximityStore.getState().handleLocationEvent(event);
  }

  function defineLocationTask<Data>(taskName: string, toEvent: (data: Data) => LocationEvent) {
    defineTask<Data>(taskName, async ({ data, error }) => {
      if (error) adapters.logError(new Error(`Task ${taskName} failed: ${error.message}`));
      else await handleEvent(toEvent(data)).catch(adapters.logError);
    });
  }

  defineLocationTask(GEOFENCE_TASK_NAME, toGeofenceEvent);
  defineLocationTask(APPROACH_TASK_NAME, toSamplesEvent);
  defineLocationTask(TRIP_TASK_NAME, toSamplesEvent);
}
