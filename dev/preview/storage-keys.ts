// The preview's own localStorage keys. AsyncStorage shares localStorage in a browser.
export const FONT_SCALE_KEY = 'preview:font-scale';
export const SECURE_STORAGE_KEY_PREFIX = 'secure-storage:';
