import { act, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/features/tasks/board/drag-geometry';

/** Returns the middle of a one-line card, on the 750-point wide window of the Jest preset. */
export function getCardPoint(columnIndex: number, cardIndex: number): Point {
  return { x: 186 + columnIndex * 352, y: 89 + cardIndex * 90 };
}

export async function findColumn(stage: string): Promise<ReturnType<typeof within>> {
  return within(await screen.findByLabelText(stage));
}

/** Waits until the one-letter titles in `stage` read `expectedTitles` from the top. */
export async function waitForColumnOrder(stage: string, expectedTitles: string): Promise<void> {
  await waitFor(() => {
    const titles = within(screen.getByLabelText(stage)).queryAllByText(/^[A-Z]$/);
    expect(titles.map((title) => title.props.children).join('')).toBe(expectedTitles);
  });
}

function waitForFrame(): Promise<void> {
  return act(() => new Promise<void>((resolve) => requestAnimationFrame(() => resolve())));
}

/** Lifts the card at `startPoint`. Unlike `fireGestureHandler`, it leaves the gesture active between steps. */
export async function startDrag(startPoint: Point) {
  const { handlerTag } = getByGestureTestId('board-drag');
  const changeState = (oldState: State, state: State) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, ...startPoint });

  async function endDrag(state: State) {
    changeState(State.ACTIVE, state);
    await waitFor(() => expect(screen.queryAllByTestId('lifted-card', { hidden: true }).length).toBe(0));
  }

  await waitForFrame();
  changeState(State.BEGAN, State.ACTIVE);
  await screen.findByTestId('lifted-card', { hidden: true });

  return {
    async moveTo(point: Point) {
      DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, state: State.ACTIVE, ...point });
      await waitForFrame();
    },
    release: () => endDrag(State.END),
    cancel: () => endDrag(State.CANCELLED),
  };
}

export async function dragCard(startPoint: Point, endPoint: Point): Promise<void> {
  const drag = await startDrag(startPoint);
  await drag.moveTo(endPoint);
  await drag.release();
}
