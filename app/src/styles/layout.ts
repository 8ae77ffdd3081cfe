export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(20, 38, 42, 0.06)' },
  floating: { boxShadow: '0 3px 12px rgba(10, 20, 22, 0.18)' },
  sheet: { boxShadow: '0 -4px 20px rgba(10, 20, 22, 0.14)' },
} as const;
