import type english from '@i18n/en/signIn';

const strings: typeof english = {
  subtitle:
    'No necesita contraseña de Serialwright. ¿Es su primera vez? Empiece igual.',
  or: 'o',
  kind: {
    email: 'Correo electrónico',
    phone: 'Número de móvil',
    provider: 'Cuenta de empresa',
    passkey: 'Llave de acceso',
  },
  use: {
    email: 'Código por correo',
    phone: 'Código por SMS',
    provider: 'Continuar con {{provider}}',
    passkey: 'Usar una llave de acceso',
  },
  code: {
    title: {
      email: 'Revise su correo',
      phone: 'Revise sus mensajes',
    },
    sentTo: 'Hemos enviado un código a {{address}}.',
    hint: {
      email:
        '{{digits}} dígitos, válido durante {{minutes}} minutos. ¿No llega? Mire en el correo no deseado.',
      phone: '{{digits}} dígitos, válido durante {{minutes}} minutos.',
    },
    sentAgain: 'Hemos enviado un código nuevo. Use el más reciente.',
    long: 'Se han pedido muchos códigos, así que solo enviamos uno por hora. Use el último código de {{digits}} dígitos, que puede haber llegado antes.',
    tooShort: 'Introduzca los {{digits}} dígitos.',
    change: {
      email: 'Cambiar dirección',
      phone: 'Cambiar número',
    },
    confirm: 'Confirmar',
  },
  signUp: {
    title: 'Confirme su dirección',
    message:
      'Es su primer acceso con {{provider}}. Confirme una vez dónde podemos contactarle. ¿Ya tiene una cuenta? Use su dirección para vincular ambas.',
    skip: 'Crear una cuenta sin dirección',
  },
  methods: {
    title: 'Métodos de acceso',
    added: 'Añadido: {{date}}',
    lastUsed: 'Último uso: {{time}}',
    unusable: 'Ya no disponible',
  },
  platform: {
    web: 'Creada en un navegador',
    ios: 'Creada en la app de iOS',
    android: 'Creada en la app de Android',
  },
  add: {
    title: 'Añadir un método',
    hint: 'Todos los métodos abren esta misma cuenta. Siempre queda al menos uno.',
    email: 'Añadir correo electrónico',
    phone: 'Añadir número de móvil',
    provider: 'Vincular {{provider}}',
    passkey: 'Crear una llave de acceso',
  },
  replace: {
    email: 'Cambiar correo electrónico',
    phone: 'Cambiar número de móvil',
  },
  remove: {
    label: 'Quitar: {{method}}',
    title: '¿Quitar este método?',
    message: {
      email:
        'Ya no podrá iniciar sesión con esta dirección ni recibirá avisos o respuestas por correo.',
      phone:
        'Ya no podrá iniciar sesión con este número. El número para avisos por SMS se define en Notificaciones.',
      provider: 'Ya no podrá iniciar sesión con esta cuenta de empresa.',
      passkey:
        'Ya no podrá iniciar sesión con esta llave de acceso. Elimínela también de su gestor de contraseñas.',
    },
    action: 'Quitar',
  },
  devices: {
    title: 'Otros dispositivos',
    hint: 'Al quitar o cambiar un método también se cierra su sesión.',
    action: 'Cerrar las demás sesiones',
    message:
      'Solo este dispositivo mantiene la sesión. Lo no enviado se conserva en los demás.',
    done: 'Se cerró la sesión en sus otros dispositivos.',
  },
  recovery: {
    action: 'Restablecer el acceso',
    message:
      'Úselo si {{name}} ya no puede iniciar sesión, y compruebe antes quién lo pide. Al usar el código se sustituyen sus métodos de acceso. Se avisa a su dirección anterior y a los demás administradores.',
    create: 'Crear código',
    code: 'Código de recuperación',
    instructions:
      '{{name}} inicia sesión con una dirección o un número nuevos, elige «Recuperar mi cuenta» e introduce este código.',
    warning:
      'Quien tenga este código obtiene la cuenta. Sirve una vez, durante {{hours}} horas.',
    notice: 'Esta cuenta se recuperó el {{time}} con un código de {{name}}.',
  },
  reauthentication: {
    title: 'Confirmar su identidad',
    reason: 'Para añadir o quitar un método debe volver a identificarse.',
    choose: 'Use uno de sus métodos.',
    noMethod:
      'Ninguno de sus métodos funciona en este dispositivo. No cierre la sesión y consulte a su administrador.',
    otherMethod: 'Otro método',
  },
  refusals: {
    signInMethodOff: 'Este método de acceso ya no está disponible. Use otro.',
    signInFlowExpired:
      'Este inicio de sesión ha caducado o ya se usó. Empiece de nuevo.',
    signInNotRecent:
      'Hace demasiado que inició sesión. Confirme su identidad e inténtelo de nuevo.',
    signInOfOtherAccount: 'Este acceso pertenece a otra cuenta.',
    wrongRecoveryCode:
      'Ese código de recuperación es incorrecto, ya se usó o ha caducado. Pida otro a su administrador.',
    lastSignInMethod: 'Es su último método válido. Añada otro primero.',
    tooManySignInMethods:
      'Una cuenta tiene como máximo {{limit}} métodos. Quite uno primero.',
    tooManySignInAttempts:
      'Se han iniciado demasiados accesos desde esta red. Inténtelo más tarde.',
    providerRefused:
      'El acceso con su cuenta de empresa se canceló o fue rechazado.',
    providerUnavailable: 'El servicio de acceso no responde en este momento.',
    passkeyRejected:
      'No se aceptó esta llave de acceso. Puede que se haya quitado de la cuenta.',
    passkeyNotUsed:
      'No se usó ninguna llave de acceso. ¿Aún no tiene? Acceda de otra forma y cree una en Ajustes.',
    passkeyNotCreated:
      'No se creó ninguna llave de acceso. El dispositivo necesita un bloqueo de pantalla y un gestor de contraseñas.',
    passkeyExists:
      'Este dispositivo ya tiene una llave de acceso para su cuenta.',
  },
};

export default strings;
