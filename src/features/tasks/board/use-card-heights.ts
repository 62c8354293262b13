import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Task } from '../../../types/tasks';
import { estimateCardHeight } from './board-layout';

interface CardHeights {
  getCardHeight: (task: Task) => number;
  recordCardHeight: (task: Task, height: number) => void;
}

/** Stores only the measurements that differ from the estimate, so that most cards cause no second layout. */
export function useCardHeights(cardWidth: number): CardHeights {
  const { fontScale } = useWindowDimensions();
  const [measuredHeights, setMeasuredHeights] = useState<Record<string, number>>({});

  const getCardHeight = useCallback(
    (task: Task) => measuredHeights[task.id] ?? estimateCardHeight(task.title, cardWidth, fontScale),
    [cardWidth, fontScale, measuredHeights],
  );
  const recordCardHeight = useCallback(
    (task: Task, height: number) =>
      setMeasuredHeights((heights) => {
        const knownHeight = heights[task.id] ?? estimateCardHeight(task.title, cardWidth, fontScale);
        // A card on a hidden screen measures 0.
        return height === 0 || Math.abs(height - knownHeight) < 1 ? heights : { ...heights, [task.id]: height };
      }),
    [cardWidth, fontScale],
  );

  return { getCardHeight, recordCardHeight };
}
