import type { Language } from '@models/common/Language';

export type Category =
  | 'name'
  | 'customer'
  | 'address'
  | 'email'
  | 'phone'
  | 'serial';

export const PLACEHOLDERS: Record<Language, Record<Category, string>> = {
  en: {
    name: '[name]',
    customer: '[customer]',
    address: '[address]',
    email: '[e-mail]',
    phone: '[phone]',
    serial: '[serial]',
  },
  de: {
    name: '[Name]',
    customer: '[Kunde]',
    address: '[Adresse]',
    email: '[E-Mail]',
    phone: '[Telefon]',
    serial: '[Seriennummer]',
  },
  es: {
    name: '[nombre]',
    customer: '[cliente]',
    address: '[dirección]',
    email: '[correo]',
    phone: '[teléfono]',
    serial: '[número de serie]',
  },
  fr: {
    name: '[nom]',
    customer: '[client]',
    address: '[adresse]',
    email: '[e-mail]',
    phone: '[téléphone]',
    serial: '[numéro de série]',
  },
  it: {
    name: '[nome]',
    customer: '[cliente]',
    address: '[indirizzo]',
    email: '[e-mail]',
    phone: '[telefono]',
    serial: '[matricola]',
  },
};

export const HEADINGS: Record<
  Language,
  Record<'problem' | 'solution', string>
> = {
  en: { problem: '# Problem', solution: '# Solution' },
  de: { problem: '# Problem', solution: '# Lösung' },
  es: { problem: '# Problema', solution: '# Solución' },
  fr: { problem: '# Problème', solution: '# Solution' },
  it: { problem: '# Problema', solution: '# Soluzione' },
};
