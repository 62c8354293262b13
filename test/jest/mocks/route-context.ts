// Metro's require.context for src/app. expo-router/testing-library has one too, but importing it mocks Reanimated.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.join(__dirname, '../../../src/app');

const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /\.tsx?$/.test(filePath))
  .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`)
  .sort();

function requireRoute(routeKey: string): unknown {
  return jest.requireActual(path.join(ROUTES_DIRECTORY, routeKey));
}

export const routeContext = Object.assign(requireRoute, { keys: () => routeKeys });
