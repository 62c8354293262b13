// Host components without logic. The real ones parse the props of every shape of every icon, which no query reads.
export const Svg = 'Svg';
export const Circle = 'Circle';
export const Ellipse = 'Ellipse';
export const Line = 'Line';
export const Path = 'Path';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const Rect = 'Rect';

/** @alias */
export default Svg;
