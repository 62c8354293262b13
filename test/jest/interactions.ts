import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

// Each of these first waits for its element to appear.

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `name` in the dialog titled `title`. */
export async function pressDialogButton(title: string | RegExp, name: string): Promise<void> {
  fireEvent.press(within(await screen.findByLabelText(title)).getByRole('button', { name }));
}

export async function waitUntilTextIsGone(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** For an element that the app replaces with an identical one, which can happen between a query and its assertion. */
export async function waitUntilVisible(findElement: () => ReturnType<typeof screen.findByText>): Promise<void> {
  await waitFor(async () => expect(await findElement()).toBeVisible());
}

export function findHeading(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('heading', { name });
}

/** The drawer stays hidden to queries while open, because Jest never updates its animated accessibility props. */
export const DRAWER_QUERY_OPTIONS = { includeHiddenElements: true };

export async function pressDrawerItem(label: string): Promise<void> {
  await pressButton('Open menu');
  const drawer = within(screen.getByLabelText('Menu', DRAWER_QUERY_OPTIONS));
  fireEvent.press(await drawer.findByText(label, DRAWER_QUERY_OPTIONS));
}
