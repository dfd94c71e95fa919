// Each weight is its own family: Android ignores a custom font when `fontWeight` is also set.
export const fontFamilies = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
};

export const typography = {
  display: { fontFamily: fontFamilies.black, fontSize: 72, lineHeight: 88 },
  brand: { fontFamily: fontFamilies.black, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: fontFamilies.black, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.black, fontSize: 22, lineHeight: 29 },
  cardTitle: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamilies.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

/** `fixed` is for text in a cell that cannot grow, such as one of seven columns. */
export const fontScaleLimits = { body: 2, large: 1.4, fixed: 1.15 };
