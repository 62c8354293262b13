// Only Metro implements require.context, so it has its own module, which Jest replaces.
export const routeContext = require.context('../app', true, /\.tsx?$/);
