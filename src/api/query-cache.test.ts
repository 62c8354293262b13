import { updateQueries } from './query-cache';
import { createQueryClient } from './query-client';

const queryKey = ['colors'];
const addBlue = (colors: string[]) => [...new Set([...colors, 'blue'])];

it('applies an update again to a response that was in flight', async () => {
  const queryClient = createQueryClient();
  const request = queryClient.query({ queryKey, queryFn: async () => ['red'] });

  updateQueries(queryClient, queryKey, addBlue);
  await request;

  expect(queryClient.getQueryData(queryKey)).toEqual(['red', 'blue']);
});

it('applies several updates again in their original order', async () => {
  const queryClient = createQueryClient();
  const request = queryClient.query({ queryKey, queryFn: async () => ['red'] });

  updateQueries(queryClient, queryKey, addBlue);
  updateQueries<string[]>(queryClient, queryKey, (colors) => colors.filter((color) => color !== 'blue'));
  await request;

  expect(queryClient.getQueryData(queryKey)).toEqual(['red']);
});

it('leaves a stale query stale', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, ['red']);
  await queryClient.invalidateQueries({ queryKey });

  updateQueries(queryClient, queryKey, addBlue);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
