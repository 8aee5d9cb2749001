import type {ColorName} from './themes';

/** The meaning of a tinted element such as a badge, banner or icon tile. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, {content: ColorName; tintClassName: string}> = {
  neutral: {content: 'muted-strong', tintClassName: 'bg-surface-raised'},
  primary: {content: 'primary', tintClassName: 'bg-primary-tint'},
  success: {content: 'success', tintClassName: 'bg-success-tint'},
  warning: {content: 'warning', tintClassName: 'bg-warning-tint'},
  danger: {content: 'danger', tintClassName: 'bg-danger-tint'},
};
