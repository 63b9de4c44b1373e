import type { TextStyle } from 'react-native';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export const palette = {
  page: '#f8fafc',
  card: '#ffffff',
  fill: '#f1f5f9',
  border: '#e2e8f0',
  ink: '#0f172a',
  body: '#334155',
  mutedOnFill: '#475569',
  muted: '#64748b',
  white: '#ffffff',
  black: '#000000',
  clear: 'transparent',

  /** For icons, strips and focus rings: too light for text. */
  accent: '#3b82f6',
  action: '#2563eb',
  actionDark: '#1d4ed8',
  actionDeep: '#1e40af',
  navy: '#1e3a8a',
  actionWash: '#eff6ff',
  actionTint: '#dbeafe',
  onNavy: '#93c5fd',
  onBlue: '#f8fafc',

  success: '#047857',
  warning: '#92400e',
  danger: '#b91c1c',
  scanLine: '#0a74da',

  scrim: 'rgba(0, 0, 0, 0.45)',
  heavyScrim: 'rgba(0, 0, 0, 0.7)',
  lightGlass: 'rgba(255, 255, 255, 0.12)',
  darkGlass: 'rgba(15, 23, 42, 0.2)',
  halo: 'rgba(59, 130, 246, 0.1)',
} as const;

export type Tone = 'neutral' | 'info' | 'warning' | 'success' | 'danger';

interface ToneShades {
  solid: string;
  onSolid: string;
  tint: string;
  wash: string;
  border: string;
  /** Readable on white, `tint` and `wash`. */
  text: string;
}

export const tones: Record<Tone, ToneShades> = {
  neutral: {
    solid: palette.muted,
    onSolid: palette.white,
    tint: palette.fill,
    wash: palette.fill,
    border: palette.border,
    text: palette.mutedOnFill,
  },
  info: {
    solid: palette.action,
    onSolid: palette.white,
    tint: palette.actionTint,
    wash: palette.actionWash,
    border: '#bfdbfe',
    text: palette.actionDark,
  },
  warning: {
    solid: '#ffbc04',
    onSolid: palette.ink,
    tint: '#fef3c7',
    wash: '#fffbeb',
    border: '#fcd34d',
    text: palette.warning,
  },
  success: {
    solid: palette.success,
    onSolid: palette.white,
    tint: '#dcfce7',
    wash: '#f0fdf4',
    border: '#bbf7d0',
    text: palette.success,
  },
  danger: {
    solid: '#dc2626',
    onSolid: palette.white,
    tint: '#fee2e2',
    wash: '#fff1f2',
    border: '#fecaca',
    text: palette.danger,
  },
};

/** Colour stops for `Gradient`. White text is readable on all but `mark`. */
export const blends = {
  launch: [palette.black, palette.navy, palette.action],
  listHeader: [palette.black, palette.navy],
  detailHeader: [palette.action, palette.actionDark, palette.actionDeep],
  action: [palette.action, palette.actionDark],
  danger: [tones.danger.solid, palette.danger],
  mark: [palette.accent, palette.actionDeep],
  deep: ['#124aa5', '#0b4bd4'],
  sky: ['#005ed1', '#0369a1'],
  violet: ['#7c3aed', '#4f46e5'],
} satisfies Record<string, string[]>;

export type Blend = keyof typeof blends;

export const corners = {
  tag: 6,
  inset: 10,
  well: 12,
  control: 14,
  card: 16,
  tile: 20,
  header: 24,
  signIn: 32,
  round: 999,
} as const;

export const space = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
} as const;

export const sizes = {
  target: 44,
  field: 48,
  button: 52,
  sidebar: 232,
  sidePanel: 360,
  dialog: 420,
  listPane: 440,
  signIn: 480,
  readable: 760,
  wide: 900,
  desktop: 1200,
} as const;

export const dimming = { pressed: 0.75, disabled: 0.55 } as const;

/** Values for the `boxShadow` style. */
export const lifts = {
  row: '0 1px 6px rgba(15, 23, 42, 0.05)',
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  form: '0 4px 12px rgba(59, 130, 246, 0.08)',
  summary: '0 4px 12px rgba(59, 130, 246, 0.15)',
  button: '0 4px 8px rgba(59, 130, 246, 0.3)',
  dialog: '0 10px 20px rgba(0, 0, 0, 0.22)',
  focus: '0 0 0 3px rgba(59, 130, 246, 0.35)',
  invalidFocus: '0 0 0 3px rgba(220, 38, 38, 0.3)',
  glow: '0 0 64px rgba(59, 130, 246, 0.6)',
} as const;

// Each weight is a family of its own, named as its file. Never add fontWeight:
// Android would then look for another file and fall back to the system font.
export const faces = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const type = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string,
): TextStyle => ({ fontFamily, fontSize, lineHeight, color });

export const typeScale = {
  count: { ...type(faces.extraBold, 32, 38, palette.ink), letterSpacing: -0.6 },
  brand: { ...type(faces.extraBold, 28, 34, palette.ink), letterSpacing: -0.6 },
  title: { ...type(faces.extraBold, 24, 30, palette.ink), letterSpacing: -0.5 },
  section: {
    ...type(faces.extraBold, 20, 26, palette.ink),
    letterSpacing: -0.3,
  },
  bar: { ...type(faces.bold, 18, 24, palette.ink), letterSpacing: -0.2 },
  cardTitle: { ...type(faces.bold, 16, 22, palette.ink), letterSpacing: -0.1 },
  body: type(faces.medium, 15, 22, palette.body),
  label: type(faces.semiBold, 14, 20, palette.ink),
  caption: type(faces.semiBold, 13, 18, palette.muted),
  meta: type(faces.bold, 12, 16, palette.muted),
  overline: {
    ...type(faces.bold, 12, 16, palette.muted),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

// 16 keeps Safari from zooming in on focus; iOS misplaces input text that has a line height.
export const inputType = {
  fontFamily: faces.medium,
  fontSize: 16,
  color: palette.ink,
} as const;

export type IconName = MaterialDesignIconsIconName;

/** Icons by meaning, so that one thing looks the same on every screen. */
export const glyphs = {
  add: 'plus',
  alerts: 'bell-outline',
  article: 'text-box-outline',
  attach: 'paperclip',
  back: 'arrow-left',
  camera: 'camera-outline',
  chat: 'chat-question-outline',
  check: 'check',
  close: 'close',
  collapse: 'chevron-up',
  company: 'domain',
  date: 'calendar-blank-outline',
  document: 'file-document-outline',
  edit: 'pencil-outline',
  empty: 'inbox-outline',
  error: 'alert-circle-outline',
  expand: 'chevron-down',
  filter: 'filter-variant',
  forward: 'chevron-right',
  history: 'history',
  info: 'information-outline',
  invite: 'account-plus-outline',
  locked: 'lock-outline',
  machine: 'robot-industrial-outline',
  mail: 'email-outline',
  manual: 'book-open-page-variant-outline',
  more: 'dots-horizontal',
  offline: 'cloud-off-outline',
  people: 'account-multiple-outline',
  person: 'account-outline',
  photo: 'image-outline',
  place: 'map-marker-outline',
  question: 'help',
  remove: 'trash-can-outline',
  retry: 'refresh',
  scan: 'barcode-scan',
  search: 'magnify',
  send: 'send-outline',
  serial: 'barcode',
  settings: 'cog-outline',
  share: 'share-variant-outline',
  signOut: 'logout',
  success: 'check-circle-outline',
  ticket: 'ticket-confirmation-outline',
  time: 'clock-outline',
  upload: 'tray-arrow-up',
  warning: 'alert-outline',
} as const satisfies Record<string, IconName>;
