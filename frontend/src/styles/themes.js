const shared = {
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  scrim: 'rgba(17, 24, 39, 0.6)',
  paper: '#FFFFFF',
  stage: '#111827',
};

const tone = (text, background) => ({ text, background });

export const lightTheme = {
  dark: false,
  colors: {
    ...shared,
    header: shared.primary,
    accent: '#15803D',
    page: '#F9FAFB',
    card: '#FFFFFF',
    well: '#F3F4F6',
    border: '#E5E7EB',
    outline: '#9CA3AF',
    text: '#111827',
    secondary: '#4B5563',
    muted: '#636A77',
    error: '#B91C1C',
  },
  tones: {
    green: tone('#166534', '#DCFCE7'),
    amber: tone('#92400E', '#FEF3C7'),
    red: tone('#991B1B', '#FEE2E2'),
    blue: tone('#1D4ED8', '#DBEAFE'),
    purple: tone('#6B21A8', '#F3E8FF'),
    gray: tone('#4B5563', '#F3F4F6'),
  },
  shadow: '0 1px 3px rgba(17, 24, 39, 0.06)',
  raisedShadow: '0 4px 12px rgba(17, 24, 39, 0.22)',
};

export const darkTheme = {
  dark: true,
  colors: {
    ...shared,
    header: '#14532D',
    accent: '#4ADE80',
    page: '#111827',
    card: '#1F2937',
    well: '#2B3646',
    border: '#374151',
    outline: '#6B7280',
    text: '#F9FAFB',
    secondary: '#D1D5DB',
    muted: '#AEB5C0',
    error: '#FCA5A5',
  },
  tones: {
    green: tone('#86EFAC', '#143A28'),
    amber: tone('#FCD34D', '#3F2D12'),
    red: tone('#FCA5A5', '#451D22'),
    blue: tone('#93C5FD', '#1A2F55'),
    purple: tone('#D8B4FE', '#35215A'),
    gray: tone('#D1D5DB', '#2B3646'),
  },
  shadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 4px 12px rgba(0, 0, 0, 0.5)',
};
