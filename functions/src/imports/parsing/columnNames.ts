import type { ImportField } from '@models/imports/ImportOptions';

interface ColumnNames {
  /** Comma-separated headers in English, German, Spanish, French and Italian. Earlier ones are preferred. */
  exact: string;
  /** Matches other headers, after `normalizeHeader`. */
  pattern?: RegExp;
  /** Overrules `pattern`. */
  excluded?: RegExp;
  /** Headers that can also mean something else, and are used only as a last resort. */
  generic?: string;
}

export const COLUMN_NAMES: Record<ImportField, ColumnNames> = {
  serial: {
    exact: `machine serial number, serial number, serial, s/n, ser no,
      Seriennummer, Fabriknummer, Fabrikationsnummer, Fabr.-Nr., Werknummer,
      número de serie, n/s, número de fabricación, numéro de fabrication, matricule,
      matricola, numero di matricola, matr., seriale, numero seriale`,
    pattern: /serial|serien|\bno serie\b|matricola|\bs ?n\b/,
    excluded: /date|datum|fecha|data/,
    generic: `machine number, machine id, Maschinennummer, Masch.-Nr., Gerätenummer,
      número de máquina, numéro de machine, numero macchina, serie`,
  },
  model: {
    exact: `model, model name, machine model, machine type, model number,
      Modell, Maschinenmodell, Maschinentyp, Typenbezeichnung, Gerätetyp,
      modelo, tipo de máquina, modèle, type de machine, modello, tipo macchina`,
    pattern: /model|(equipment|product|device|asset) type/,
    excluded: /year|jahr|\bano\b|annee|anno/,
    generic: `type, product, product name, machine, equipment, description,
      Typ, Baureihe, Produkt, Maschine, Bezeichnung, tipo, producto, máquina, equipo,
      descripción, produit, équipement, désignation, prodotto, macchina, descrizione`,
  },
  customer: {
    exact: `customer name, customer, end customer, client name, nom du client, client,
      Kundenname, Kunde, Endkunde, Betreiber, nombre del cliente, nome cliente, cliente,
      razón social, raison sociale, ragione sociale`,
    pattern: /customer|client|kunde/,
    excluded:
      /\b(no|id|ref|po|tel)\b|cod|mail|phone|telefon|conta[ct]t|kontakt|ad+ress|direccion|indirizzo|country|land|pais|pays|paese|city|ort\b|site|location|typ|tipo/,
    generic: `owner, end user, sold to, account name, account, company name, company,
      Firma, Eigentümer, empresa, propietario, société, entreprise, propriétaire,
      azienda, proprietario`,
  },
  installDate: {
    exact: `install date, installation date, date installed, installed on, commissioning date,
      Installationsdatum, Inbetriebnahme, Inbetriebnahmedatum, IBN, IBN-Datum,
      fecha de instalación, date d'installation, date de mise en service, data di installazione`,
    pattern:
      /instal|commission(ed|ing)|start ?up|in service|inbetrieb|aufstell|einbau|puesta en (marcha|servicio)|mise en (service|route)|messa in (servizio|funzione)|collaudo/,
    excluded:
      /\b(by|von|durch|por|par|da|no|id)\b|installer|instal+a[dt]|site|location|ad+ress|ort\b|lugar|lieu|luogo|power|version|software|year|jahr|\bano\b|annee|anno/,
    generic: 'date, Datum, fecha, data',
  },
  site: {
    exact: `site, site name, site location, installation site, location, customer site,
      Standort, Aufstellort, Aufstellungsort, Einsatzort, Installationsort,
      ubicación, emplazamiento, lugar de instalación, emplacement, lieu d'installation,
      sede, ubicazione, luogo di installazione`,
    generic:
      'plant, Werk, Ort, planta, lugar, lieu, usine, stabilimento, luogo',
  },
  number: {
    exact: `part number, spare part number, p/n, part code, part id, sku, article number, item code, material number,
      Teilenummer, Teil-Nr., Ersatzteilnummer, Artikelnummer, Art.-Nr., Sachnummer,
      número de repuesto, número de pieza, número de parte, número de artículo, código de artículo, referencia,
      référence, réf., numéro de pièce, numéro d'article, code article,
      codice ricambio, codice articolo, cod. art., numero parte, numero articolo`,
    pattern:
      /(part|teile?|artikel|article|product|stock) (no|code)\b|^(ref|reference|referencia|cod|codigo|codice) /,
    excluded: /vendor|supplier|lieferant|proveedor|fournisseur|fornitore|barr/,
    generic:
      'code, código, codice, item number, item id, number, part, material, article',
  },
  name: {
    exact: `name, part name, item name, product name, short name, part description, description, long name,
      Bezeichnung, Benennung, Kurztext, Beschreibung, nombre, denominación, descripción,
      désignation, libellé, nom, nome, denominazione, descrizione`,
    pattern:
      /name|\bdesc|bezeichnung|benennung|kurztext|beschreibung|designation|libelle|^nom(e|bre)? /,
    excluded:
      /vendor|supplier|manufacturer|file|lieferant|hersteller|proveedor|fournisseur|fabricant|fornitore/,
    generic: `title, part, item, product, article, Ersatzteil, Teil, Artikel,
      repuesto, pieza, artículo, pièce, ricambio, articolo`,
  },
  price: {
    exact: `sales price, selling price, list price, unit price, price,
      Verkaufspreis, VK-Preis, VK, Listenpreis, Einzelpreis, Stückpreis, Preis,
      precio de venta, PVP, precio unitario, precio, prix de vente, prix unitaire, PU HT, prix,
      prezzo di vendita, prezzo di listino, prezzo unitario, prezzo`,
    pattern: /price|preis|precio|prix|prezzo/,
    excluded:
      /total|\bext|gesamt|einheit|date|datum|purchase|einkauf|\bek\b|compra|achat|acquisto/,
    generic: `unit cost, cost each, cost per unit, cost per part, cost per piece, cost pp, cost,
      Kosten, coste, costo, costo unitario, tarif, coût, coût unitaire, listino`,
  },
  currency: {
    exact:
      'currency, curr., ccy, Währung, Whg., moneda, divisa, devise, monnaie, valuta',
    pattern: /currency|wahrung/,
  },
  // A bare "quantity" is omitted: in a bill of materials it is the count per assembly.
  stock: {
    exact: `stock, in stock, on hand, opening stock, inventory, Bestand, Lagerbestand,
      existencias, inventario, en stock, giacenza, scorta`,
    pattern: /stock|on hand|bestand\b|lagermenge|existencia|giacenz/,
    excluded:
      /min|max|safety|melde|sicherheit|securite|material|valu|valor|valeur|wert|location|stockage|status|unit\b|\b(no|code)\b/,
    generic: 'available, qty available, verfügbar, disponible, disponibilità',
  },
};
