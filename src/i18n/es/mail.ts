import type english from '@i18n/en/mail';

const strings: typeof english = {
  title: 'Buzón de servicio',
  status: {
    none: 'Conecte el buzón al que escriben sus clientes. Sus correos se convierten en tickets y las respuestas salen de él.',
    notPolled: 'El correo se consultará por primera vez en menos de un minuto.',
    polled: 'Última consulta del correo: {{time}}',
  },
  account: {
    title: 'Cuenta',
    address: 'Dirección de servicio',
    addressHint: 'A ella escriben los clientes y de ella salen las respuestas.',
    username: 'Nombre de usuario',
    password: 'Contraseña',
    passwordHint: 'Use una contraseña de aplicación si su proveedor la ofrece.',
    passwordStored:
      'Déjelo vacío para mantener la contraseña guardada. Nunca se muestra.',
  },
  imap: {
    title: 'Correo entrante',
    enabled: 'Recibir correo por IMAP',
    hint: 'El correo nuevo se recoge cada minuto y sigue en la bandeja de entrada.',
    host: 'Servidor IMAP',
    security: 'Cifrado IMAP',
    port: 'Puerto IMAP',
  },
  smtp: {
    title: 'Correo saliente',
    host: 'Servidor SMTP',
    security: 'Cifrado SMTP',
    port: 'Puerto SMTP',
  },
  security: {
    tls: 'SSL/TLS',
    starttls: 'STARTTLS',
  },
  test: {
    run: 'Probar la conexión',
    passed: 'Conexión y acceso correctos.',
  },
  failure: {
    hostNotFound:
      'No hay ningún servidor con este nombre. Compruebe cómo se escribe.',
    hostNotPublic: 'El servidor debe ser accesible desde internet.',
    connection:
      'El servidor no respondió o cortó la conexión. Compruebe su nombre y su puerto.',
    tls: 'No fue posible una conexión segura. Compruebe el cifrado y el certificado del servidor.',
    login: 'El servidor no aceptó el usuario y la contraseña.',
    senderRejected:
      'El servidor no permite a esta cuenta enviar desde la dirección de servicio.',
  },
  saved: {
    title: 'Buzón guardado',
    message:
      'Añada las direcciones de sus clientes en Contactos. El correo de otros remitentes espera en Clasificación.',
  },
  disconnect: {
    label: 'Desconectar',
    title: '¿Desconectar el buzón?',
    message:
      'No se recoge más correo y los contactos no reciben respuestas. Los tickets quedan como están.',
  },
  intake: {
    title: 'Recepción por HTTP',
    hint: 'Para una pasarela de correo que envía cada mensaje firmado con una clave.',
    url: 'Dirección',
    confirm: 'Continuar',
    enable: {
      label: 'Crear una clave',
      message:
        'Quien tenga la clave puede entregar correo con la dirección de cualquier remitente.',
    },
    rotate: {
      label: 'Sustituir la clave',
      message: 'La clave actual deja de funcionar al instante.',
    },
    disable: {
      label: 'Desactivar la recepción',
      message: 'Se elimina la clave y se rechaza el correo entregado.',
    },
  },
  original: {
    show: 'Ver correo original',
    title: 'Correo original',
    from: 'De',
    to: 'Para y CC',
    subject: 'Asunto',
  },
  automatic: 'Respuesta automática. No cambia el estado ni los plazos.',
  undelivered:
    'No se entregó a {{name}}. Compruebe la dirección y vuelva a escribir.',
  problem: {
    noMailbox: {
      label: 'Respuestas sin enviar',
      message:
        'Las respuestas solo llegan a los contactos cuando un administrador conecta el buzón de servicio.',
    },
    smtpFailing: {
      label: 'Correo con retraso',
      message:
        'El buzón de servicio no puede enviar ahora. Las respuestas se reintentan; avise a un administrador.',
    },
  },
  validation: {
    host: 'Introduzca solo el nombre del servidor, como mail.empresa.es.',
    port: 'Introduzca un número del 1 al 65535.',
  },
  refusals: {
    hostNotFound: 'No hay ningún servidor llamado {{host}}.',
    hostNotPublic: '{{host}} no es accesible desde internet.',
    passwordRequired:
      'Introduzca la contraseña. Hace falta de nuevo al cambiar el servidor o el usuario.',
  },
};

export default strings;
