import { useFocusEffect } from '@react-navigation/native';
import type { Plan, Stop } from '@wayfinch/common';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlanSync } from '../../hooks/usePlanStore';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createSeenVersionStorage } from '../../services/seenVersionStorage';
import type { StopActivityProps } from './StopActivity';
import { useStopAuthorName } from './useStopAuthorName';

/** Returns the version at the end of the previous visit, or at the start of a first one. */
function useLastSeenVersion({ id: planId, version }: Plan, userId: string): number {
  const { storage, logError } = useRuntime().adapters;
  const [lastSeenVersion, setLastSeenVersion] = useState(version);
  const { readVersion, writeVersion } = useMemo(
    () => createSeenVersionStorage(storage, userId, planId),
    [storage, userId, planId],
  );

  // AsyncStorage runs calls in order, so this read precedes the write of the next effect.
  useEffect(() => {
    readVersion().then((storedVersion) => {
      if (storedVersion !== null) setLastSeenVersion(storedVersion);
    }, logError);
  }, [readVersion, logError]);

  useEffect(() => {
    writeVersion(version).catch(logError);
  }, [writeVersion, version, logError]);

  return lastSeenVersion;
}

/** Shows the user as present in `plan` while the screen has focus. Returns the marks of a stop. */
export function usePlanCollaboration(plan: Plan): (stop: Stop) => StopActivityProps {
  const { id: planId, folderId } = plan;
  const { setViewedPlan } = usePlanSync();
  const userId = useCurrentUser().id;
  const getAuthorName = useStopAuthorName(folderId);
  const lastSeenVersion = useLastSeenVersion(plan, userId);
  const hasOneAuthor = plan.stops.every((stop) => stop.addedBy === plan.stops[0]?.addedBy);

  useFocusEffect(
    useCallback(() => {
      if (!folderId) return undefined;
      setViewedPlan({ folderId, planId });
      return () => setViewedPlan(null);
    }, [folderId, planId, setViewedPlan]),
  );

  return useCallback(
    (stop) => {
      const isChanged = stop.updatedBy !== userId && stop.updatedVersion > lastSeenVersion;
      // The same name on every stop would tell nothing.
      const isAuthorShown = isChanged || !hasOneAuthor;
      return { addedByName: isAuthorShown ? getAuthorName(stop) : null, isChanged };
    },
    [getAuthorName, hasOneAuthor, userId, lastSeenVersion],
  );
}
