import type english from '@i18n/en/crash';

const strings: typeof english = {
  title: 'Algo ha fallado',
  message:
    'No se pudo mostrar esta pantalla. Lo que guardó o dejó pendiente de envío se conserva.',
  restart: 'Volver al inicio',
  clearCacheHint:
    'Si vuelve a ocurrir, descargue sus datos de nuevo. Hace falta conexión, y se sustituyen las copias guardadas en este dispositivo.',
  clearCache: 'Descargar los datos de nuevo',
};

export default strings;
