import { useState } from 'react';

const NO_DAY_NUMBERS: number[] = [];

/** The collapsed days that the user has opened in the reply `replyId`. */
export function useExpandedDays(replyId: string | undefined) {
  const [expansion, setExpansion] = useState({ replyId, dayNumbers: NO_DAY_NUMBERS });
  const expandedDayNumbers = expansion.replyId === replyId ? expansion.dayNumbers : NO_DAY_NUMBERS;

  return {
    expandedDayNumbers,
    expandDay: (dayNumber: number) =>
      setExpansion({ replyId, dayNumbers: [...expandedDayNumbers, dayNumber] }),
  };
}
