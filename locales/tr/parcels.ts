import type * as en from '../en';

export const parcels: typeof en.parcels = {
  title: 'Parseller',
  count_one: '{{count}} parsel',
  count_other: '{{count}} parsel',
  name: 'Tarla adı',
  area: 'Alan',
  addPoint: 'Nokta ekle',
  editShape: 'Sınırı düzenle',
  drawHint:
    'Yakınlaştırıp tarlanın her köşesine dokunun ya da artıyı hizalayıp Nokta ekle’ye basın.',
};
