export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { small: 10, input: 14, tile: 16, card: 20, round: 999 };

export const sizes = { touchTarget: 48, button: 56, thumb: 68, tabBar: 62, maxContentWidth: 600 };

export const shadows = {
  card: '0 2px 8px rgba(15, 41, 82, 0.07)',
  raised: '0 8px 24px rgba(15, 41, 82, 0.2)',
  tabBar: '0 -4px 16px rgba(15, 41, 82, 0.08)',
  accent: '0 4px 14px rgba(245, 166, 35, 0.3)',
};
