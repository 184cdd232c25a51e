import {
  getCalendarDate,
  getMoneySign,
  negateMoney,
  type AreaUnit,
  type CalendarDate,
  type Group,
  type Instant,
  type Language,
  type Money,
  type ProductUnit,
} from '@windrow/domain';
import Big from 'big.js';
import type { TFunction } from 'i18next';

export const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };
export const SQUARE_METRES_PER_UNIT: Record<AreaUnit, number> = {
  m2: 1,
  decare: 1_000,
  hectare: 10_000,
};

const DETAIL_SEPARATOR = ' · ';
/** Fits `28 Sept 2026` and `42 ABC 12345`. */
const MAX_UNBROKEN_LENGTH = 12;
const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  TRY: '₺',
  EUR: '€',
  USD: '$',
  GBP: '£',
};
const DATE_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  en: { day: 'numeric', month: 'short', year: 'numeric' },
  tr: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

export type GroupFormats = Pick<Group, 'currency' | 'timeZone' | 'areaUnit'>;

/** Formats API values in the user's language and the group's currency, time zone and area unit. */
export class Formatter {
  readonly currencySymbol: string;
  // Constructing an Intl formatter costs far more than formatting with one.
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dateFormat: Intl.DateTimeFormat;
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(
    readonly language: Language,
    readonly group: GroupFormats,
    private readonly t: TFunction,
  ) {
    const locale = LOCALE_TAGS[language];
    this.currencySymbol = CURRENCY_SYMBOLS[group.currency] ?? group.currency;
    this.dateFormat = new Intl.DateTimeFormat(locale, {
      ...DATE_OPTIONS[language],
      timeZone: 'UTC',
    });
    this.timeFormat = new Intl.DateTimeFormat(locale, {
      hour: '2-digit',
      minute: '2-digit',
      timeZone: group.timeZone,
    });
  }

  formatNumber(value: number | string, maxDecimalPlaces = 2, minDecimalPlaces = 0): string {
    const key = `${minDecimalPlaces}:${maxDecimalPlaces}`;
    const numberFormat =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(LOCALE_TAGS[this.language], {
        minimumFractionDigits: minDecimalPlaces,
        maximumFractionDigits: maxDecimalPlaces,
      });
    this.numberFormats.set(key, numberFormat);
    // iOS and Android round differently, so the value is rounded first. Adding 0 turns -0 into 0.
    return numberFormat.format(new Big(value).round(maxDecimalPlaces).toNumber() + 0);
  }

  /** A rate passes a larger `maxDecimalPlaces`. */
  formatMoney(amount: Money, maxDecimalPlaces = 2): string {
    const sign = getMoneySign(amount) < 0 ? '-' : '';
    const separator = this.currencySymbol.length > 1 ? '\u00a0' : '';
    const digits = this.formatNumber(new Big(amount).abs().toFixed(), maxDecimalPlaces, 2);
    return `${sign}${this.currencySymbol}${separator}${digits}`;
  }

  /** Splits a party's balance into words that say who owes and an unsigned amount. */
  describeBalance(balance: Money): { label: string; amount: string } {
    const sign = getMoneySign(balance);
    const labelKey = sign > 0 ? 'common.balance.owesYou' : 'common.balance.youOwe';
    return {
      label: this.t(sign === 0 ? 'common.balance.settled' : labelKey),
      amount: this.formatMoney(sign < 0 ? negateMoney(balance) : balance),
    };
  }

  formatBalance(balance: Money): string {
    const { label, amount } = this.describeBalance(balance);
    return getMoneySign(balance) === 0 ? label : `${label} ${amount}`;
  }

  formatQuantity(qty: number, unit: ProductUnit): string {
    return this.t(`common.quantity.${unit}`, {
      count: Math.abs(qty),
      value: this.formatNumber(qty),
    });
  }

  formatSquareMetres(areaM2: number): string {
    return `${this.formatNumber(areaM2)}\u00a0m²`;
  }

  /** Returns square metres, with the group's decares or hectares beside them. */
  formatArea(areaM2: number): string {
    const { areaUnit } = this.group;
    if (areaUnit === 'm2') return this.formatSquareMetres(areaM2);
    const convertedArea = this.formatNumber(areaM2 / SQUARE_METRES_PER_UNIT[areaUnit]);
    return `${this.formatSquareMetres(areaM2)} (${convertedArea}\u00a0${this.t(`common.areaSymbol.${areaUnit}`)})`;
  }

  formatSignedPercent(percent: number): string {
    const sign = percent > 0 ? '+' : '-';
    const value = this.formatNumber(Math.abs(percent), 1, 1);
    return `${percent === 0 ? '' : sign}${this.t('common.percent', { value })}`;
  }

  formatDate(date: CalendarDate): string {
    return this.dateFormat.format(new Date(`${date}T00:00:00Z`));
  }

  formatInstantDate(instant: Instant): string {
    return this.formatDate(getCalendarDate(instant, this.group.timeZone));
  }

  formatTime(instant: Instant): string {
    return this.timeFormat.format(new Date(instant));
  }

  formatDateTime(instant: Instant): string {
    return `${this.formatInstantDate(instant)} ${this.formatTime(instant)}`;
  }
}

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Makes the short parts of a detail line, such as a date or a plate, wrap as a whole on screen. */
export function protectShortDetails(line: string): string {
  return line
    .split(DETAIL_SEPARATOR)
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', '\u00a0')))
    .join(DETAIL_SEPARATOR.replace(' ', '\u00a0'));
}
