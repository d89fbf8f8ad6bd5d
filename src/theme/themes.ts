const lightColors = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  elevated: '#F1F5F9',
  input: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  border: '#DBEAFE',
  inputBorder: '#C3CFE6',
  track: '#E2E8F0',
  header: '#4F46E5',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#E0E7FF',
  destructive: '#BE123C',
  accent: '#4F46E5',
  ok: '#047555',
  low: '#A14A08',
  lowSurface: '#FEF3C7',
  out: '#BE123C',
  neutral: '#52617A',
  chart: '#6366F1',
  blackSupply: '#1E293B',
  backdrop: 'rgba(2, 6, 23, 0.6)',
};

export type ColorName = keyof typeof lightColors;

/** Colours that are legible as text on a card and on their own tint. */
export type Tone = 'accent' | 'ok' | 'low' | 'out' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  shadows: {card: string; floating: string};
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 8px rgba(15, 23, 42, 0.05)',
    floating: '0 6px 20px rgba(49, 46, 129, 0.25)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0F172A',
    card: '#1E293B',
    elevated: '#334155',
    input: '#162033',
    text: '#F1F5F9',
    textSecondary: '#A3B1C6',
    border: '#2B3A5C',
    inputBorder: '#43547A',
    track: '#334155',
    header: '#312E81',
    accent: '#A5B4FC',
    ok: '#34D399',
    low: '#FBBF24',
    lowSurface: '#3B2F14',
    out: '#FDA4AF',
    neutral: '#B4C0D3',
    blackSupply: '#94A3B8',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.15)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

/** Returns `hexColor` (`#RRGGBB`) at 11% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1C`;
}
