export { WorkspaceLayout as default } from '../../shell/workspace-layout';

// Puts the Room List below a screen that a link opens.
export const unstable_settings = { anchor: '(drawer)' };
