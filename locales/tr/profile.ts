import type * as en from '../en';

export const profile: typeof en.profile = {
  title: 'Profil',
  language: 'Dil',
  appearance: 'Görünüm',
  appearances: {
    system: 'Telefonla aynı',
    light: 'Açık',
    dark: 'Koyu',
  },
};
