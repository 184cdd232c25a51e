import type * as en from '../en';

export const seasons: typeof en.seasons = {
  title: 'Sezonlar ve Ürünler',
  active: 'Etkin',
  activate: 'Etkin sezon yap',
  isActive: 'Bu, ürünün etkin sezonu.',
  nameHint: 'Yıl ya da “2. biçim” gibi bir ad',
  unit: 'Birim',
  countedIn: {
    bale: 'Adetle sayılır',
    tonne: 'Tonla tartılır',
  },
  presetsTitle: 'Ne üretiyorsunuz?',
  presetsHint: 'Tek dokunuşla ürün ve bu yılın sezonu eklenir.',
  presets: {
    roundBale: 'Rulo balya',
    squareBale: 'Kare balya',
    silage: 'Silaj',
  },
};
