import type * as en from '../en';

export const ledger: typeof en.ledger = {
  accounts: 'Hesaplar',
  customers: 'Müşteriler',
  customersHint: 'Teslimatlar, tahsilatlar ve bakiyeler',
  farmers: 'Çiftçiler',
  farmersHint: 'Tarlalar, anlaşmalar ve bakiyeler',
  title: 'Hesap hareketleri',
  empty: 'Henüz hareket yok',
  emptyHint: {
    customer: 'Bir sevkiyat teslim edin ya da tahsilat ekleyin.',
    farmer: 'Anlaşma, tahsilat ya da ödeme ekleyin.',
  },
  addPayment: 'Tahsilat / ödeme ekle',
  paymentKind: 'İşlem',
  method: 'Şekli',
  afterPayment: '{{amount}} sonrası',
  balanceAfter: 'Bakiye {{amount}}',
  kinds: {
    shipment_charge: 'Teslimat',
    agreement_charge: 'Anlaşma',
    payment: 'Tahsilat',
    payment_to_farmer: 'Ödeme',
    adjustment: 'Düzeltme',
  },
  methods: {
    cash: 'Nakit',
    transfer: 'Havale/EFT',
    cheque: 'Çek',
  },
};
