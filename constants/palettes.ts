export type Tone = 'brand' | 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface ToneColors {
  text: string;
  background: string;
  border: string;
  solid: string;
  onSolid: string;
}

export interface Palette {
  colors: Record<
    | 'page'
    | 'surface'
    | 'mutedSurface'
    | 'selectedSurface'
    | 'title'
    | 'text'
    | 'mutedText'
    | 'softText'
    | 'faintIcon'
    | 'border'
    | 'divider'
    | 'handle'
    | 'controlBorder'
    | 'backdrop',
    string
  >;
  tones: Record<Tone, ToneColors>;
}

export const WHITE = '#FFFFFF';

function defineTone(
  text: string,
  background: string,
  border: string,
  solid: string,
  onSolid: string,
): ToneColors {
  return { text, background, border, solid, onSolid };
}

export const LIGHT_PALETTE: Palette = {
  colors: {
    page: '#F8FAFC',
    surface: WHITE,
    mutedSurface: '#F1F5F9',
    selectedSurface: '#DDE7DE',
    title: '#324A35',
    text: '#0F172A',
    mutedText: '#475569',
    softText: '#566577',
    faintIcon: '#94A3B8',
    border: '#E2E8F0',
    divider: '#F1F5F9',
    handle: '#CBD5E1',
    controlBorder: '#7E8B9C',
    backdrop: '#0F172A73',
  },
  tones: {
    brand: defineTone('#3D5A40', '#F1F5F1', '#6B8A6F', '#3D5A40', WHITE),
    accent: defineTone('#C2410C', '#FFF7ED', '#FED7AA', '#EA580C', '#0F172A'),
    success: defineTone('#166534', '#F0FDF4', '#BBF7D0', '#15803D', WHITE),
    warning: defineTone('#92400E', '#FFFBEB', '#FDE68A', '#D97706', '#0F172A'),
    danger: defineTone('#991B1B', '#FEF2F2', '#FECACA', '#DC2626', WHITE),
    info: defineTone('#1E40AF', '#EFF6FF', '#BFDBFE', '#2563EB', WHITE),
    neutral: defineTone('#334155', '#F1F5F9', '#E2E8F0', '#475569', WHITE),
  },
};

export const DARK_PALETTE: Palette = {
  colors: {
    page: '#0E1512',
    surface: '#161E1A',
    mutedSurface: '#1F2924',
    selectedSurface: '#243629',
    title: '#BCCDBE',
    text: '#EAF0EC',
    mutedText: '#B6C4BB',
    softText: '#94A79B',
    faintIcon: '#6F8177',
    border: '#2B372F',
    divider: '#2E3B33',
    handle: '#3D4C42',
    controlBorder: '#7F9285',
    backdrop: '#0000009E',
  },
  tones: {
    brand: defineTone('#93AC96', '#1A2A1D', '#6B8A6F', '#93AC96', '#0E1512'),
    accent: defineTone('#FB923C', '#2C1E12', '#4C3119', '#FB923C', '#0F172A'),
    success: defineTone('#6EE7A0', '#122318', '#1E3D28', '#4ADE80', '#052E16'),
    warning: defineTone('#FCD34D', '#2A2110', '#4A3A18', '#FBBF24', '#2A1A02'),
    danger: defineTone('#FCA5A5', '#2A1516', '#4C2224', '#F87171', '#2E0A0A'),
    info: defineTone('#93C5FD', '#111E2E', '#1E3454', '#60A5FA', '#06203F'),
    neutral: defineTone('#B6C4BB', '#1F2924', '#3D4C42', '#94A79B', '#0E1512'),
  },
};
