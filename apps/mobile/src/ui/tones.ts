import type { ColorRole } from '@/theme/palette';

/** The background class and content colour of each kind of button and chip. */
export const TONES = {
  solid: { background: 'bg-accent', color: 'inverse' },
  tinted: { background: 'bg-tint', color: 'accent' },
  neutral: { background: 'bg-well', color: 'secondary' },
  destructive: { background: 'bg-error', color: 'inverse' },
} satisfies Record<string, { background: string; color: ColorRole }>;

export type Tone = keyof typeof TONES;
