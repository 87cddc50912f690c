export const appVersion = () => '1.0.0';
export const deviceLanguage = () => 'en';
