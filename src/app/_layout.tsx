import { CrashScreen } from '../shell/crash-screen';

export { RootLayout as default } from '../shell/root-layout';
export { CrashScreen as ErrorBoundary };

export const unstable_settings = { screenErrorBoundary: CrashScreen };
