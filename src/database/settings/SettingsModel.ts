import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

import type { Settings } from '../../domain/settings/Settings';

export const SETTINGS_TABLE = 'settings';

export const settingsTable = tableSchema({
  name: SETTINGS_TABLE,
  columns: [
    { name: 'ui_language', type: 'string' },
    { name: 'number_format', type: 'string' },
    { name: 'default_currency', type: 'string' },
    { name: 'default_seller_name', type: 'string' },
    { name: 'default_seller_address', type: 'string' },
    { name: 'default_seller_tax_number', type: 'string' },
    { name: 'next_invoice_sequence', type: 'number' },
    { name: 'angle_mode', type: 'string' },
    { name: 'theme', type: 'string' },
    { name: 'is_haptics_enabled', type: 'boolean' },
  ],
});

export class SettingsModel extends Model implements Settings {
  static override table = SETTINGS_TABLE;

  @field('ui_language') uiLanguage!: Settings['uiLanguage'];
  @field('number_format') numberFormat!: Settings['numberFormat'];
  @field('default_currency') defaultCurrency!: string;
  @field('default_seller_name') defaultSellerName!: string;
  @field('default_seller_address') defaultSellerAddress!: string;
  @field('default_seller_tax_number') defaultSellerTaxNumber!: string;
  @field('next_invoice_sequence') nextInvoiceSequence!: number;
  @field('angle_mode') angleMode!: Settings['angleMode'];
  @field('theme') theme!: Settings['theme'];
  @field('is_haptics_enabled') isHapticsEnabled!: boolean;
}
