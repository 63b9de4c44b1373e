import type english from '@i18n/en/accounts';

const strings: typeof english = {
  email: 'Correo electrónico',
  yourName: 'Su nombre',
  inviteCode: 'Código de invitación',
  role: 'Rol',
  signedInAs: 'Sesión iniciada como {{email}}',
  signIn: {
    title: 'Iniciar sesión',
    emailExample: 'nombre@empresa.es',
    sendCode: 'Enviar código',
    expired:
      'Su sesión ha caducado. Lo no enviado se conserva y saldrá cuando vuelva a iniciar sesión.',
  },
  code: {
    label: 'Código de acceso',
    sendAgain: 'Reenviar',
  },
  welcome: {
    title: 'Empezar',
    organizationName: 'Nombre de la empresa',
    join: {
      label: 'Unirse a una organización',
      detail: 'Tengo un código de invitación',
      action: 'Unirse',
    },
    recover: {
      label: 'Recuperar mi cuenta',
      detail: 'Perdí mi acceso anterior',
      action: 'Recuperar cuenta',
    },
    create: {
      label: 'Crear una organización',
      detail: 'Fabricamos máquinas',
      action: 'Crear organización',
    },
  },
  awaiting: {
    offline: {
      title: 'Sin conexión',
      message:
        'Su cuenta aún no está guardada en este dispositivo. Se abrirá en cuanto vuelva la conexión.',
    },
    error: {
      title: 'No se pudo abrir su cuenta',
      message:
        'Inténtelo de nuevo. Si no funciona, cierre la sesión y vuelva a iniciarla.',
    },
  },
  deactivated: {
    title: 'Cuenta desactivada',
    message:
      'Esta cuenta ya no tiene acceso. Pida a su administrador que lo restablezca o cierre la sesión para usar otra cuenta.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Las máquinas, los tickets y los manuales guardados para usarlos sin conexión se borran de este dispositivo.',
    kept_one:
      '{{count}} elemento sin enviar se conserva en este dispositivo y saldrá cuando vuelva a iniciar sesión aquí.',
    kept_other:
      '{{count}} elementos sin enviar se conservan en este dispositivo y saldrán cuando vuelva a iniciar sesión aquí.',
    lost_one:
      '{{count}} elemento sin enviar y sus borradores se eliminarán definitivamente.',
    lost_other:
      '{{count}} elementos sin enviar y sus borradores se eliminarán definitivamente.',
    discard: 'Descartar lo no enviado',
  },
  invites: {
    title: 'Invitaciones',
    new: 'Invitar a alguien',
    terms: 'Un código admite a una persona en un plazo de {{days}} días.',
    powers: {
      customer:
        'Solo ve las máquinas, los manuales y los tickets de su empresa.',
      agent: 'Ve todas las máquinas y atiende todos los tickets.',
      admin:
        'Puede hacerlo todo, también invitar a personas y fijar las condiciones de servicio.',
    },
    create: 'Crear código',
    open: 'Invitaciones pendientes',
    none: 'No hay invitaciones pendientes',
    noneHint:
      'Cree un código arriba y compártalo. Aparece aquí hasta que se use.',
    validUntil: 'Válido hasta el {{time}}',
    share: 'Compartir invitación',
    copy: 'Copiar invitación',
    copied: 'Copiada. Péguela en un correo o un chat.',
    message:
      '{{organization}} le invita a Serialwright. Inicie sesión e introduzca este código de invitación:\n\n{{code}}\n\nSirve una sola vez, hasta el {{time}}.',
    revoke: 'Revocar',
    revokeCode: 'Revocar {{code}}',
    revokeTitle: '¿Revocar esta invitación?',
    revokeMessage: '{{code}} dejará de funcionar.',
  },
  refusals: {
    wrongSignInCode:
      'El código es incorrecto o ha caducado. Compruébelo o pida uno nuevo.',
    tooManySignInCodes:
      'Se han pedido demasiados códigos. Inténtelo más tarde.',
    mailUnavailable:
      'No se pudo enviar el correo. Compruebe la dirección e inténtelo de nuevo.',
    wrongInviteCode:
      'El código de invitación es incorrecto, ya se usó o ha caducado. Pida otro a su administrador.',
  },
  validation: {
    signInCode: 'Introduzca los 6 dígitos del código.',
    inviteCode: 'Un código de invitación tiene 12 letras y dígitos.',
  },
};

export default strings;
