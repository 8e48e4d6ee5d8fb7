export const palette = {
  brand: '#0F766E',
  brandEdge: '#0A524D',
  brandTint: '#E5F5EA',
  brandPale: '#5FA39D',
  brandRaised: '#2A857E',
  onBrand: '#FFFFFF',
  page: '#F5F2EE',
  card: '#FFFFFF',
  ink: '#111827',
  muted: '#57534E',
  mutedUrdu: '#36322E',
  line: '#DEDAD4',
  outline: '#857F79',
  danger: '#B91C1C',
  dangerEdge: '#7F1D1D',
  toast: '#1C1917',
  toastAction: '#5EEAD4',
};

/** Text and ground for every status, and for whatever borrows a status's meaning. */
export const tones = {
  pending: { ink: '#92400E', ground: '#FEF3C7' },
  done: { ink: '#065F46', ground: '#D1FAE5' },
  delivered: { ink: '#1E40AF', ground: '#DBEAFE' },
  late: { ink: '#991B1B', ground: '#FEE2E2' },
};

export const space = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };

export const corners = { tile: 14, field: 16, button: 18, card: 22, band: 28, pill: 999 };

export const TOUCH_TARGET = 48;

/** The darker edge that a raised button stands on. */
export const KEY_EDGE = 4;

// Android before 9 draws no shadow, so there the border is a card's only edge.
export const lift = {
  boxShadow: '0 3px 8px rgba(28, 25, 23, 0.10)',
  borderWidth: 1,
  borderColor: '#EAE6E0',
};

export const faces = { regular: 'Montserrat-Medium', bold: 'Montserrat-Bold', urdu: 'Nastaliq' };

export const SMALLEST_URDU = 15;

export const typeScale = {
  huge: { size: 36, bold: true },
  figure: { size: 24, bold: true },
  title: { size: 19, bold: true },
  heading: { size: 16, bold: true },
  strong: { size: 15, bold: true },
  body: { size: 15 },
  label: { size: 13, bold: true },
  detail: { size: 13 },
  badge: { size: 12, bold: true },
  caption: { size: 12 },
};
