import type * as en from '../en';

export const seasons: typeof en.seasons = {
  title: 'Sezonlar ve Ürünler',
  active: 'Etkin',
  activate: 'Etkin sezon yap',
  currentlyActive: 'Şu an etkin olan: {{name}}',
  isActive: 'Bu, ürünün etkin sezonu.',
  emptyReadOnly: 'Henüz sezon yok – işletme sahibinden isteyin',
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
