import { useCallback, useEffect, useRef, useState } from 'react';

import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { playImpactHaptic } from '../../../ui/haptics';
import { dropCard, showCardActions, type BoardContent } from './card-actions';
import type { CardSlot } from './drag-geometry';
import type { DragResult } from './use-drag-gesture';

interface CardHandlers {
  liftedTask: OverlaidTask | undefined;
  handleLift: (source: CardSlot) => void;
  handleDrop: (result: DragResult) => void;
  showActions: (taskId: string) => void;
}

/** The JavaScript side of a drag. The handlers read the board through refs, in order to keep their identity. */
export function useCardHandlers(content: BoardContent): CardHandlers {
  const [liftedTask, setLiftedTask] = useState<OverlaidTask>();
  const liftedTaskIdRef = useRef('');
  const contentRef = useRef(content);
  useEffect(() => {
    contentRef.current = content;
  });

  const handleLift = useCallback(({ columnIndex, cardIndex }: CardSlot) => {
    const task = contentRef.current.columns[columnIndex]?.tasks[cardIndex];
    liftedTaskIdRef.current = task?.id ?? '';
    setLiftedTask(task);
    playImpactHaptic('medium');
  }, []);

  const handleDrop = useCallback((result: DragResult) => {
    if (result === 'unmoved') showCardActions(contentRef.current, liftedTaskIdRef.current);
    // The move enters the outbox synchronously, so the card never shows again at its previous index.
    else if (result !== 'cancelled') dropCard(contentRef.current, liftedTaskIdRef.current, result);
    setLiftedTask(undefined);
  }, []);

  const showActions = useCallback((taskId: string) => showCardActions(contentRef.current, taskId), []);

  return { liftedTask, handleLift, handleDrop, showActions };
}
