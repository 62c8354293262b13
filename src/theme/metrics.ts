export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16 } as const;

export const radii = {
  code: 6,
  chip: 12,
  taskCard: 14,
  field: 16,
  bubble: 20,
  card: 24,
  sheet: 28,
  capsule: 999,
} as const;

export const sizes = { touchTarget: 44, row: 50, button: 52, header: 56, divider: 1 } as const;

/** The overlays that cover the screens and the sheets. */
export const zIndices = { dialog: 1, toast: 2 } as const;

/** A message's bubble. Attachments size themselves from it. */
export const bubbleMetrics = { maxWidthPercent: 80, paddingHorizontal: 14, paddingVertical: 9 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 140, long: 240 } as const;

/** A `boxShadow` value. Only floating controls have a shadow. */
export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.08)';

/** The shadow of a card that is being dragged. */
export const liftedShadow = '0 12px 28px rgba(0, 0, 0, 0.22)';

/** The shadow that the page casts on the open drawer. */
export const drawerEdgeShadow = 'inset -10px 0 12px -10px rgba(0, 0, 0, 0.2)';
