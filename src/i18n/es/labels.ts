import type english from '@i18n/en/labels';

const strings: typeof english = {
  title: 'Imprimir etiquetas',
  fromImport: 'Máquinas de esta importación',
  create: 'Crear PDF',
  createNext: 'Crear el siguiente PDF',
  created_one: 'El PDF contiene {{labels}} etiqueta',
  created_other: 'El PDF contiene {{labels}} etiquetas',
  printHint: 'Imprímalo a tamaño real (100 %), sin «ajustar a la página».',
  continues:
    'Imprímalo a tamaño real (100 %). El siguiente PDF empieza en {{serial}}.',
  selection: {
    title: 'Máquinas',
    hint: 'Una etiqueta QR por máquina, hasta {{sheets}} hojas por PDF',
    allMachines: 'Todas las máquinas',
    allModels: 'Todos los modelos',
    allCustomers: 'Todos los clientes',
  },
  stock: {
    title: 'Hoja de etiquetas',
    format: 'Tamaño',
    detail: '{{labels}} por hoja, como Avery {{code}}',
    firstLabel: 'Empezar en',
    firstLabelHint: 'Para una hoja ya empezada.',
    position: 'Fila {{row}}, columna {{column}}',
  },
  lookup: {
    code: 'Etiqueta QR',
    unknown:
      'Esta etiqueta no corresponde a ninguna máquina de su cuenta. Pruebe con el número de serie.',
  },
  refusals: {
    noMachinesToLabel:
      'Ninguna máquina en servicio coincide con esta selección.',
  },
};

export default strings;
