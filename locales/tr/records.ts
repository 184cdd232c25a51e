import type * as en from '../en';

export const records: typeof en.records = {
  statuses: {
    active: 'Kullanımda',
    archived: 'Arşivde',
  },
  emptyReadOnly: 'Henüz kayıt yok – işletme sahibinden eklemesini isteyin',
  archive: 'Arşivle',
  restore: 'Arşivden çıkar',
  archived: 'Arşivlendi: {{name}}',
  restored: 'Arşivden çıkarıldı: {{name}}',
  deleted: 'Silindi: {{name}}',
  deleteQuestion: {
    title: '{{name}} silinsin mi?',
    message: 'Ekipteki herkes için silinecek.',
    confirm: 'Evet, sil',
  },
  archiveOffer: {
    title: '{{name}} silinemiyor',
    message: 'Bağlı kayıtlar var. Arşivlerseniz listelerde görünmez, geçmişi saklanır.',
  },
  add: {
    products: 'Ürün ekle',
    seasons: 'Sezon ekle',
    farmers: 'Çiftçi ekle',
    parcels: 'Parsel ekle',
    machines: 'Makine ekle',
    warehouses: 'Depo ekle',
    stacks: 'İstif ekle',
    customers: 'Müşteri ekle',
  },
  edit: {
    products: 'Ürünü düzenle',
    seasons: 'Sezonu düzenle',
    farmers: 'Çiftçiyi düzenle',
    parcels: 'Parseli düzenle',
    machines: 'Makineyi düzenle',
    warehouses: 'Depoyu düzenle',
    stacks: 'İstifi düzenle',
    customers: 'Müşteriyi düzenle',
  },
  empty: {
    products: 'Henüz ürün yok – ekleyin',
    seasons: 'Henüz sezon yok – ekleyin',
    farmers: 'Henüz çiftçi yok – ekleyin',
    parcels: 'Henüz parsel yok – ekleyin',
    machines: 'Henüz makine yok – ekleyin',
    warehouses: 'Henüz depo yok – ekleyin',
    stacks: 'Henüz istif yok – ekleyin',
    customers: 'Henüz müşteri yok – ekleyin',
  },
};
