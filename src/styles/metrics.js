export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = { badge: 8, chip: 10, control: 12, card: 16, sheet: 20 };

export const sizes = { touchTarget: 48, control: 56, contentWidth: 720 };

/** Fills a phone's width, and centers the content on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
};
