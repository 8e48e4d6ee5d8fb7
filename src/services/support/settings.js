// Expo writes these into the bundle at build time.
export const supportUrl = () => process.env.EXPO_PUBLIC_SUPPORT_URL;

export const supportEmail = () => process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
