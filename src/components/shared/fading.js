/**
 * The style of a ground that fades from top to bottom, for parts that come by the dozen. A
 * LinearGradient is a bitmap of its own on iOS, and a second native view on Android.
 */
export const fading = (colors) => ({ backgroundImage: `linear-gradient(${colors.join(', ')})` });
